name: Green Bay and Door County

waterways:
  lower-bay:
    name: Lower Green Bay
    type: bay
    point: [44.62, -87.93]
    zones: [LMZ522]
    windStations: ['45014', GBWW3]
    waveStations: ['45014']
    shelterFactor: 1
  bay:
    name: Green Bay, off Sturgeon Bay
    type: bay
    point: [44.94, -87.47]
    zones: [LMZ521]
    windStations: [CBRW3, '45014', MNMM4]
    waveStations: []
    shelterFactor: 1
  sturgeon-bay:
    name: Sturgeon Bay
    type: bay
    point: [44.865, -87.405]
    zones: [LMZ521]
    windStations: [CBRW3, '45014', MNMM4]
    wavesFrom: bay
    shelterFactor: 0.7
  nearshore:
    name: Lake Michigan, off the ship canal
    type: nearshore
    point: [44.77, -87.27]
    zones: [LMZ542, LMZ541]
    windStations: [KWNW3]
    waveStations: []
    shelterFactor: 1

launches:
  wi-green-bay-metro-ramp:
    name: Green Bay Metro Ramp
    kind: ramp
    address: Green Bay, WI 54302
    position: [44.537, -88.003]
    waterways: [lower-bay]
  wi-sawyer-park:
    name: Sawyer Park
    kind: ramp
    address: Sturgeon Bay, WI 54235
    position: [44.828, -87.38]
    waterways: [sturgeon-bay, bay, nearshore]
  wi-sunset-park:
    name: Sunset Park
    kind: ramp
    address: Sturgeon Bay, WI 54235
    position: [44.844, -87.385]
    waterways: [sturgeon-bay, bay, nearshore]
  wi-egg-harbor-marina:
    name: Egg Harbor Marina
    kind: marina
    address: Egg Harbor, WI 54209
    position: [45.05, -87.284]
    waterways: [bay]
