name: Fort Pierce

waterways:
  nearshore:
    name: Atlantic, off Fort Pierce Inlet
    type: nearshore
    point: [27.48, -80.24]
    zones: [AMZ555]
    windStations: ['41068', SIPF1]
    waveStations: ['41114']
    shelterFactor: 1
  indian-river:
    name: Indian River at Fort Pierce
    type: bay
    point: [27.44, -80.305]
    zones: [AMZ555]
    windStations: ['41068', SIPF1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-stan-blum-ramp:
    name: Stan Blum Ramp
    kind: ramp
    address: Fort Pierce, FL 34949
    position: [27.48, -80.312]
    waterways: [indian-river, nearshore]
  fl-black-pearl-ramp:
    name: Black Pearl Ramp
    kind: ramp
    address: Fort Pierce, FL 34950
    position: [27.458, -80.324]
    waterways: [indian-river, nearshore]
  fl-fort-pierce-city-marina:
    name: Fort Pierce City Marina
    kind: marina
    address: Fort Pierce, FL 34950
    position: [27.45, -80.321]
    waterways: [indian-river, nearshore]
  fl-harbortown-marina:
    name: Harbortown Marina
    kind: marina
    address: Fort Pierce, FL 34946
    position: [27.465, -80.328]
    waterways: [indian-river, nearshore]
