name: Charleston

waterways:
  nearshore:
    name: Atlantic, off the Charleston jetties
    type: nearshore
    point: [32.7, -79.79]
    zones: [AMZ360]
    windStations: ['41029', FBIS1]
    waveStations: ['41076']
    shelterFactor: 1
  harbor:
    name: Charleston Harbor
    type: bay
    point: [32.765, -79.9]
    zones: [AMZ340]
    windStations: [FBIS1, CHTS1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  wappoo:
    name: Wappoo Creek
    type: icw
    point: [32.767, -79.975]
    zones: [AMZ340]
    windStations: [CHTS1, FBIS1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  ashley:
    name: Ashley River
    type: river
    point: [32.777, -79.957]
    zones: [AMZ340]
    windStations: [CHTS1, FBIS1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  folly:
    name: Folly River
    type: river
    point: [32.657, -79.95]
    zones: [AMZ360]
    windStations: [FBIS1, CHTS1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  isle-of-palms:
    name: ICW at Isle of Palms
    type: icw
    point: [32.808, -79.76]
    zones: [AMZ360]
    windStations: ['41029', CHTS1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  sc-remleys-point:
    name: Remley's Point
    kind: ramp
    address: Mount Pleasant, SC 29464
    position: [32.814, -79.907]
    waterways: [harbor, nearshore]
  sc-shem-creek-landing:
    name: Shem Creek Landing
    kind: ramp
    address: Mount Pleasant, SC 29464
    position: [32.793, -79.877]
    waterways: [harbor, isle-of-palms, nearshore]
  sc-wappoo-cut-landing:
    name: Wappoo Cut Landing
    kind: ramp
    address: Charleston, SC 29412
    position: [32.767, -79.973]
    waterways: [wappoo, ashley, harbor, nearshore]
  sc-folly-river-landing:
    name: Folly River Landing
    kind: ramp
    address: Folly Beach, SC 29439
    position: [32.66, -79.943]
    waterways: [folly, nearshore]
  sc-charleston-city-marina:
    name: Charleston City Marina
    kind: marina
    address: Charleston, SC 29401
    position: [32.778, -79.952]
    waterways: [ashley, harbor, wappoo, nearshore]
  sc-isle-of-palms-marina:
    name: Isle of Palms Marina
    kind: marina
    address: Isle of Palms, SC 29451
    position: [32.806, -79.76]
    waterways: [isle-of-palms, harbor, nearshore]
