name: Cedar Key

waterways:
  nearshore:
    name: Gulf, off Cedar Key
    type: nearshore
    point: [29.07, -83.03]
    zones: [GMZ850]
    windStations: [CDRF1, CKYF1]
    waveStations: []
    shelterFactor: 1

launches:
  fl-cedar-key-ramp:
    name: Cedar Key Ramp
    kind: ramp
    address: Cedar Key, FL 32625
    position: [29.136, -83.029]
    waterways: [nearshore]
