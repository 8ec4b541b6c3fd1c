name: Crystal River and Homosassa

waterways:
  nearshore:
    name: Gulf, off Crystal River
    type: nearshore
    point: [28.88, -82.8]
    zones: [GMZ850]
    windStations: [CDRF1, CKYF1]
    waveStations: []
    shelterFactor: 1
  river:
    name: Crystal River
    type: river
    point: [28.91, -82.64]
    zones: [GMZ850]
    windStations: [CDRF1, CKYF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  homosassa:
    name: Homosassa River
    type: river
    point: [28.785, -82.63]
    zones: [GMZ850]
    windStations: [CDRF1, CKYF1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-fort-island-gulf-beach:
    name: Fort Island Gulf Beach
    kind: ramp
    address: Crystal River, FL 34429
    position: [28.911, -82.692]
    waterways: [nearshore, river]
  fl-fort-island-trail-park:
    name: Fort Island Trail Park
    kind: ramp
    address: Crystal River, FL 34429
    position: [28.903, -82.635]
    waterways: [river, nearshore]
  fl-old-homosassa-ramp:
    name: Old Homosassa Ramp
    kind: ramp
    address: Homosassa, FL 34448
    position: [28.785, -82.619]
    waterways: [homosassa, nearshore]
  fl-petes-pier:
    name: Pete's Pier
    kind: marina
    address: Crystal River, FL 34429
    position: [28.895, -82.597]
    waterways: [river, nearshore]
