name: Sebastian and Vero Beach

waterways:
  nearshore:
    name: Atlantic, off Sebastian Inlet
    type: nearshore
    point: [27.86, -80.4]
    zones: [AMZ552, AMZ555]
    windStations: [SIPF1, '41068']
    waveStations: ['41114']
    shelterFactor: 1
  indian-river:
    name: Indian River at Sebastian
    type: bay
    point: [27.83, -80.465]
    zones: [AMZ555, AMZ552]
    windStations: [SIPF1, '41068']
    wavesFrom: nearshore
    shelterFactor: 0.7
  vero:
    name: Indian River at Vero Beach
    type: icw
    point: [27.655, -80.375]
    zones: [AMZ555]
    windStations: [SIPF1, '41068']
    wavesFrom: nearshore
    shelterFactor: 0.5

launches:
  fl-sebastian-inlet-state-park:
    name: Sebastian Inlet State Park
    kind: ramp
    address: Vero Beach, FL 32963
    position: [27.85, -80.454]
    waterways: [indian-river, nearshore]
  fl-sebastian-main-street-ramp:
    name: Sebastian Main Street Ramp
    kind: ramp
    address: Sebastian, FL 32958
    position: [27.818, -80.468]
    waterways: [indian-river, nearshore]
  fl-wabasso-causeway-park:
    name: Wabasso Causeway Park
    kind: ramp
    address: Vero Beach, FL 32963
    position: [27.757, -80.422]
    waterways: [indian-river, nearshore]
  fl-macwilliam-park:
    name: MacWilliam Park
    kind: ramp
    address: Vero Beach, FL 32963
    position: [27.654, -80.369]
    waterways: [vero]
    tideStation: '8722125'
  fl-vero-beach-city-marina:
    name: Vero Beach City Marina
    kind: marina
    address: Vero Beach, FL 32963
    position: [27.658, -80.37]
    waterways: [vero]
    tideStation: '8722125'
  fl-sebastian-inlet-marina:
    name: Sebastian Inlet Marina
    kind: marina
    address: Micco, FL 32976
    position: [27.87, -80.495]
    waterways: [indian-river, nearshore]
