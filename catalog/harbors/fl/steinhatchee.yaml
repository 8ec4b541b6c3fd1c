name: Steinhatchee and Keaton Beach

waterways:
  nearshore:
    name: Gulf, off Deadman Bay
    type: nearshore
    point: [29.68, -83.56]
    zones: [GMZ765, GMZ730]
    windStations: [KTNF1]
    waveStations: []
    shelterFactor: 1
  river:
    name: Steinhatchee River
    type: river
    point: [29.671, -83.39]
    zones: [GMZ765]
    windStations: [KTNF1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-steinhatchee-ramp:
    name: Steinhatchee Ramp
    kind: ramp
    address: Steinhatchee, FL 32359
    position: [29.673, -83.392]
    waterways: [river, nearshore]
  fl-keaton-beach-ramp:
    name: Keaton Beach Ramp
    kind: ramp
    address: Perry, FL 32348
    position: [29.829, -83.593]
    waterways: [nearshore]
