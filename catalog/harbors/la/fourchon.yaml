name: Port Fourchon

waterways:
  nearshore:
    name: Gulf, off Belle Pass
    type: nearshore
    point: [29.04, -90.2]
    zones: [GMZ551, GMZ553]
    windStations: []
    waveStations: ['42084']
    shelterFactor: 1

launches:
  la-port-fourchon-ramp:
    name: Port Fourchon Ramp
    kind: ramp
    address: Golden Meadow, LA 70357
    position: [29.115, -90.191]
    waterways: [nearshore]
