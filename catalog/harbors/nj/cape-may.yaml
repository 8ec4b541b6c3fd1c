name: Cape May

waterways:
  nearshore:
    name: Atlantic, off Cape May Inlet
    type: nearshore
    point: [38.91, -74.83]
    zones: [ANZ453, ANZ454]
    windStations: [BRND1, '44009']
    waveStations: ['44009', '44084']
    shelterFactor: 1
  delaware-bay:
    name: Delaware Bay, off Cape May
    type: bay
    point: [38.99, -75.02]
    zones: [ANZ431]
    windStations: [BRND1, CMAN4]
    waveStations: []
    shelterFactor: 1
  harbor:
    name: Cape May Harbor and Canal
    type: icw
    point: [38.952, -74.895]
    zones: [ANZ453, ANZ454]
    windStations: [CMAN4, BRND1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  nj-south-jersey-marina:
    name: South Jersey Marina
    kind: marina
    address: Cape May, NJ 08204
    position: [38.949, -74.91]
    waterways: [harbor, delaware-bay, nearshore]
