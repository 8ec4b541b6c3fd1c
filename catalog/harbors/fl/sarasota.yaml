name: Sarasota and Venice

waterways:
  nearshore:
    name: Gulf, off New Pass
    type: nearshore
    point: [27.31, -82.63]
    zones: [GMZ853]
    windStations: [VENF1, '42013']
    waveStations: ['42098']
    shelterFactor: 1
  bay:
    name: Sarasota Bay
    type: bay
    point: [27.37, -82.59]
    zones: [GMZ853]
    windStations: [VENF1, '42013']
    wavesFrom: nearshore
    shelterFactor: 0.7
  venice-nearshore:
    name: Gulf, off Venice Inlet
    type: nearshore
    point: [27.11, -82.51]
    zones: [GMZ853]
    windStations: [VENF1, '42013']
    waveStations: ['42098']
    shelterFactor: 1
  venice-icw:
    name: ICW at Venice
    type: icw
    point: [27.112, -82.455]
    zones: [GMZ853]
    windStations: [VENF1, '42013']
    wavesFrom: venice-nearshore
    shelterFactor: 0.3

launches:
  fl-centennial-park:
    name: Centennial Park
    kind: ramp
    address: Sarasota, FL 34236
    position: [27.346, -82.548]
    waterways: [bay, nearshore]
  fl-ken-thompson-park:
    name: Ken Thompson Park
    kind: ramp
    address: Sarasota, FL 34236
    position: [27.334, -82.575]
    waterways: [bay, nearshore]
  fl-coquina-beach-south-ramp:
    name: Coquina Beach South Ramp
    kind: ramp
    address: Bradenton Beach, FL 34217
    position: [27.448, -82.689]
    waterways: [bay, nearshore]
  fl-higel-marine-park:
    name: Higel Marine Park
    kind: ramp
    address: Venice, FL 34285
    position: [27.108, -82.462]
    waterways: [venice-icw, venice-nearshore]
  fl-marina-jack:
    name: Marina Jack
    kind: marina
    address: Sarasota, FL 34236
    position: [27.333, -82.546]
    waterways: [bay, nearshore]
  fl-crows-nest-marina:
    name: Crow's Nest Marina
    kind: marina
    address: Venice, FL 34285
    position: [27.112, -82.464]
    waterways: [venice-icw, venice-nearshore]
