name: Old Saybrook to Stonington

waterways:
  sound:
    name: Eastern Long Island Sound
    type: bay
    point: [41.25, -72.2]
    zones: [ANZ332, ANZ331]
    windStations: []
    waveStations: []
    shelterFactor: 1
  fishers-island-sound:
    name: Fishers Island Sound
    type: bay
    point: [41.3, -71.97]
    zones: [ANZ332, ANZ237]
    windStations: []
    waveStations: []
    shelterFactor: 1
  connecticut-river:
    name: Connecticut River
    type: river
    point: [41.31, -72.35]
    zones: [ANZ332, ANZ331]
    windStations: []
    wavesFrom: sound
    shelterFactor: 0.3
    camera:
      name: Old Lyme camera
      position: [41.31, -72.35]
      url: https://usgs-nims-images.s3.amazonaws.com/720/CT_Connecticut_River_at_Old_Lyme/CT_Connecticut_River_at_Old_Lyme_newest.jpg
  thames:
    name: Thames River
    type: river
    point: [41.36, -72.087]
    zones: [ANZ332]
    windStations: []
    wavesFrom: sound
    shelterFactor: 0.3
  niantic:
    name: Niantic River
    type: river
    point: [41.335, -72.18]
    zones: [ANZ332]
    windStations: []
    wavesFrom: sound
    shelterFactor: 0.3

launches:
  ct-baldwin-bridge-launch:
    name: Baldwin Bridge Launch
    kind: ramp
    address: Old Saybrook, CT 06475
    position: [41.318, -72.351]
    waterways: [connecticut-river, sound]
  ct-niantic-river-launch:
    name: Niantic River Launch
    kind: ramp
    address: Waterford, CT 06385
    position: [41.326, -72.175]
    waterways: [niantic, sound]
  ct-thames-river-launch:
    name: Thames River Launch
    kind: ramp
    address: New London, CT 06320
    position: [41.364, -72.091]
    waterways: [thames, sound, fishers-island-sound]
  ct-bayberry-lane-launch:
    name: Bayberry Lane Launch
    kind: ramp
    address: Groton, CT 06340
    position: [41.321, -72.058]
    waterways: [fishers-island-sound, sound]
  ct-barn-island-launch:
    name: Barn Island Launch
    kind: ramp
    address: Stonington, CT 06378
    position: [41.337, -71.876]
    waterways: [fishers-island-sound]
  ct-saybrook-point-marina:
    name: Saybrook Point Marina
    kind: marina
    address: Old Saybrook, CT 06475
    position: [41.283, -72.35]
    waterways: [connecticut-river, sound]
