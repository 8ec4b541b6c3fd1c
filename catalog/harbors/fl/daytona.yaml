name: Daytona and New Smyrna

waterways:
  nearshore:
    name: Atlantic, off Ponce Inlet
    type: nearshore
    point: [29.09, -80.87]
    zones: [AMZ550]
    windStations: []
    waveStations: ['41070']
    shelterFactor: 1
  halifax:
    name: Halifax River
    type: icw
    point: [29.15, -80.973]
    zones: [AMZ550]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.3
  indian-river:
    name: Indian River North
    type: icw
    point: [29.02, -80.916]
    zones: [AMZ550]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-dunlawton-causeway-park:
    name: Dunlawton Causeway Park
    kind: ramp
    address: Port Orange, FL 32127
    position: [29.147, -80.977]
    waterways: [halifax, nearshore]
    tideStation: '8721138'
  fl-bethune-point-park:
    name: Bethune Point Park
    kind: ramp
    address: Daytona Beach, FL 32114
    position: [29.2, -81.008]
    waterways: [halifax, nearshore]
    tideStation: '8720954'
  fl-north-causeway-ramp:
    name: North Causeway Ramp
    kind: ramp
    address: New Smyrna Beach, FL 32169
    position: [29.032, -80.915]
    waterways: [indian-river, halifax, nearshore]
  fl-kennedy-park:
    name: Kennedy Park
    kind: ramp
    address: Edgewater, FL 32132
    position: [28.994, -80.903]
    waterways: [indian-river, nearshore]
  fl-halifax-harbor-marina:
    name: Halifax Harbor Marina
    kind: marina
    address: Daytona Beach, FL 32114
    position: [29.204, -81.013]
    waterways: [halifax, nearshore]
    tideStation: '8720954'
  fl-new-smyrna-beach-city-marina:
    name: New Smyrna Beach City Marina
    kind: marina
    address: New Smyrna Beach, FL 32168
    position: [29.027, -80.921]
    waterways: [indian-river, halifax, nearshore]
