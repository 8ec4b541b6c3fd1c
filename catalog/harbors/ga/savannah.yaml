name: Savannah and Tybee Island

waterways:
  nearshore:
    name: Atlantic, off Tybee Island
    type: nearshore
    point: [31.95, -80.8]
    zones: [AMZ364, AMZ362]
    windStations: ['41033', '41008', FPKG1]
    waveStations: ['41008']
    shelterFactor: 1
  wassaw-sound:
    name: Wassaw Sound
    type: bay
    point: [31.93, -80.96]
    zones: [AMZ364]
    windStations: [FPKG1, '41008']
    wavesFrom: nearshore
    shelterFactor: 0.7
  icw:
    name: Wilmington and Skidaway Rivers
    type: icw
    point: [31.985, -81.01]
    zones: [AMZ364]
    windStations: [FPKG1, '41008']
    wavesFrom: nearshore
    shelterFactor: 0.3
  lazaretto:
    name: Lazaretto Creek
    type: river
    point: [32.013, -80.89]
    zones: [AMZ364, AMZ362]
    windStations: [FPKG1, '41008']
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  ga-lazaretto-creek-ramp:
    name: Lazaretto Creek Ramp
    kind: ramp
    address: Tybee Island, GA 31328
    position: [32.016, -80.891]
    waterways: [lazaretto, wassaw-sound, nearshore]
  ga-rodney-hall-ramp:
    name: Rodney Hall Ramp
    kind: ramp
    address: Savannah, GA 31411
    position: [31.947, -81.067]
    waterways: [icw, wassaw-sound, nearshore]
  ga-thunderbolt-ramp:
    name: Thunderbolt Ramp
    kind: ramp
    address: Thunderbolt, GA 31404
    position: [32.037, -81.045]
    waterways: [icw, wassaw-sound, nearshore]
  ga-isle-of-hope-marina:
    name: Isle of Hope Marina
    kind: marina
    address: Savannah, GA 31406
    position: [31.98, -81.056]
    waterways: [icw, wassaw-sound, nearshore]
