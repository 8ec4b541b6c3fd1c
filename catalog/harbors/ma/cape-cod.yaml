name: Cape Cod

waterways:
  nantucket-sound:
    name: Nantucket Sound
    type: bay
    point: [41.56, -70.3]
    zones: [ANZ232]
    windStations: ['44020']
    waveStations: ['44020']
    shelterFactor: 1
    camera:
      name: Nantucket Sound buoy camera
      position: [41.5, -70.28]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=44020
  vineyard-sound:
    name: Vineyard Sound
    type: bay
    point: [41.5, -70.64]
    zones: [ANZ233, ANZ232]
    windStations: ['44020', BUZM3]
    waveStations: []
    shelterFactor: 1
  bay:
    name: Cape Cod Bay
    type: bay
    point: [41.82, -70.33]
    zones: [ANZ231]
    windStations: ['44020', '44013']
    waveStations: ['44090', '44013']
    shelterFactor: 1

launches:
  ma-falmouth-harbor-ramp:
    name: Falmouth Harbor Ramp
    kind: ramp
    address: Falmouth, MA 02540
    position: [41.55, -70.602]
    waterways: [vineyard-sound, nantucket-sound]
  ma-sandwich-marina-ramp:
    name: Sandwich Marina Ramp
    kind: ramp
    address: Sandwich, MA 02563
    position: [41.77, -70.504]
    waterways: [bay]
  ma-blish-point-ramp:
    name: Blish Point Ramp
    kind: ramp
    address: Barnstable, MA 02630
    position: [41.708, -70.299]
    waterways: [bay]
  ma-sesuit-harbor-ramp:
    name: Sesuit Harbor Ramp
    kind: ramp
    address: East Dennis, MA 02641
    position: [41.753, -70.154]
    waterways: [bay]
  ma-saquatucket-harbor:
    name: Saquatucket Harbor
    kind: marina
    address: Harwich Port, MA 02646
    position: [41.668, -70.059]
    waterways: [nantucket-sound]
