name: Apalachicola and Carrabelle

waterways:
  nearshore:
    name: Gulf, off St. George Island
    type: nearshore
    point: [29.58, -84.9]
    zones: [GMZ755, GMZ752]
    windStations: []
    waveStations: []
    shelterFactor: 1
  bay:
    name: Apalachicola Bay
    type: bay
    point: [29.67, -84.98]
    zones: [GMZ755, GMZ752]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7
  river:
    name: Apalachicola River
    type: river
    point: [29.735, -84.985]
    zones: [GMZ755, GMZ752]
    windStations: [APCF1, APXF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  st-george-sound:
    name: St. George Sound
    type: bay
    point: [29.79, -84.67]
    zones: [GMZ755]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-apalachicola-battery-park:
    name: Apalachicola Battery Park
    kind: ramp
    address: Apalachicola, FL 32320
    position: [29.723, -84.982]
    waterways: [bay, river, nearshore]
  fl-st-george-island-ramp:
    name: St. George Island Ramp
    kind: ramp
    address: Eastpoint, FL 32328
    position: [29.673, -84.868]
    waterways: [bay, nearshore]
  fl-timber-island-ramp:
    name: Timber Island Ramp
    kind: ramp
    address: Carrabelle, FL 32322
    position: [29.846, -84.666]
    waterways: [st-george-sound, nearshore]
  fl-scipio-creek-marina:
    name: Scipio Creek Marina
    kind: marina
    address: Apalachicola, FL 32320
    position: [29.733, -84.99]
    waterways: [river, bay, nearshore]
