name: Lewes and Indian River Inlet

waterways:
  delaware-bay:
    name: Delaware Bay, off Lewes
    type: bay
    point: [38.85, -75.15]
    zones: [ANZ431, ANZ430]
    windStations: [BRND1, LWSD1]
    waveStations: []
    shelterFactor: 1
  nearshore:
    name: Atlantic, off the Delaware beaches
    type: nearshore
    point: [38.65, -75.02]
    zones: [ANZ455, ANZ454]
    windStations: ['44009', BRND1]
    waveStations: ['44084', '44009']
    shelterFactor: 1
  canal:
    name: Lewes and Rehoboth Canal
    type: icw
    point: [38.783, -75.15]
    zones: [ANZ431]
    windStations: [LWSD1, BRND1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  inland-bays:
    name: Indian River and Rehoboth Bays
    type: bay
    point: [38.6, -75.11]
    zones: [ANZ455]
    windStations: ['44009', BRND1, LWSD1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  de-lewes-ramp:
    name: Lewes Ramp
    kind: ramp
    address: Lewes, DE 19958
    position: [38.791, -75.166]
    waterways: [canal, delaware-bay, nearshore]
  de-cedar-creek-ramp:
    name: Cedar Creek Ramp
    kind: ramp
    address: Milford, DE 19963
    position: [38.939, -75.322]
    waterways: [delaware-bay]
  de-masseys-landing:
    name: Massey's Landing
    kind: ramp
    address: Millsboro, DE 19966
    position: [38.625, -75.1]
    waterways: [inland-bays, nearshore]
  de-indian-river-marina:
    name: Indian River Marina
    kind: marina
    address: Rehoboth Beach, DE 19971
    position: [38.613, -75.073]
    waterways: [inland-bays, nearshore]
