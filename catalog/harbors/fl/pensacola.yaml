name: Pensacola

waterways:
  nearshore:
    name: Gulf, off Pensacola Pass
    type: nearshore
    point: [30.28, -87.3]
    zones: [GMZ650, GMZ655]
    windStations: ['42012', PPTA1]
    waveStations: ['42012']
    shelterFactor: 1
  bay:
    name: Pensacola Bay
    type: bay
    point: [30.38, -87.2]
    zones: [GMZ634]
    windStations: ['42012', PPTA1, PCLF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  big-lagoon:
    name: Big Lagoon
    type: icw
    point: [30.315, -87.37]
    zones: [GMZ634, GMZ633]
    windStations: [PPTA1, PCLF1]
    wavesFrom: nearshore
    shelterFactor: 0.5
  santa-rosa-sound:
    name: Santa Rosa Sound
    type: bay
    point: [30.345, -87.13]
    zones: [GMZ634]
    windStations: ['42012', PPTA1, PCLF1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-sanders-beach-ramp:
    name: Sanders Beach Ramp
    kind: ramp
    address: Pensacola, FL 32502
    position: [30.4, -87.238]
    waterways: [bay, nearshore]
  fl-navy-point-ramp:
    name: Navy Point Ramp
    kind: ramp
    address: Pensacola, FL 32507
    position: [30.381, -87.282]
    waterways: [bay, nearshore]
  fl-shoreline-park:
    name: Shoreline Park
    kind: ramp
    address: Gulf Breeze, FL 32561
    position: [30.352, -87.175]
    waterways: [santa-rosa-sound, bay, nearshore]
  fl-big-lagoon-state-park:
    name: Big Lagoon State Park
    kind: ramp
    address: Pensacola, FL 32507
    position: [30.312, -87.422]
    waterways: [big-lagoon, bay, nearshore]
  fl-palafox-pier-yacht-harbor:
    name: Palafox Pier Yacht Harbor
    kind: marina
    address: Pensacola, FL 32502
    position: [30.404, -87.214]
    waterways: [bay, nearshore]
