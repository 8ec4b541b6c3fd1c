name: Norwalk to Milford

waterways:
  sound:
    name: Western Long Island Sound
    type: bay
    point: [41.08, -73.25]
    zones: [ANZ335]
    windStations: []
    waveStations: []
    shelterFactor: 1
  housatonic:
    name: Housatonic River
    type: river
    point: [41.19, -73.117]
    zones: [ANZ335]
    windStations: [BRHC3, NWHC3]
    wavesFrom: sound
    shelterFactor: 0.3
  saugatuck:
    name: Saugatuck River
    type: river
    point: [41.115, -73.365]
    zones: [ANZ335]
    windStations: [BRHC3]
    wavesFrom: sound
    shelterFactor: 0.3

launches:
  ct-saugatuck-river-launch:
    name: Saugatuck River Launch
    kind: ramp
    address: Westport, CT 06880
    position: [41.12, -73.367]
    waterways: [saugatuck, sound]
  ct-housatonic-river-launch:
    name: Housatonic River Launch
    kind: ramp
    address: Milford, CT 06461
    position: [41.205, -73.108]
    waterways: [housatonic, sound]
  ct-norwalk-veterans-park:
    name: Norwalk Veterans Park
    kind: ramp
    address: Norwalk, CT 06855
    position: [41.098, -73.413]
    waterways: [sound]
  ct-norwalk-cove-marina:
    name: Norwalk Cove Marina
    kind: marina
    address: Norwalk, CT 06855
    position: [41.086, -73.397]
    waterways: [sound]
  ct-captains-cove-seaport:
    name: Captain's Cove Seaport
    kind: marina
    address: Bridgeport, CT 06605
    position: [41.157, -73.214]
    waterways: [sound]
