name: Bodega Bay

waterways:
  nearshore:
    name: Pacific, off Bodega Head
    type: nearshore
    point: [38.27, -123.08]
    zones: [PZZ540]
    windStations: ['46013']
    waveStations: ['46013', '46214']
    shelterFactor: 1

launches:
  ca-westside-regional-park:
    name: Westside Regional Park
    kind: ramp
    address: Bodega Bay, CA 94923
    position: [38.323, -123.055]
    waterways: [nearshore]
  ca-doran-regional-park:
    name: Doran Regional Park
    kind: ramp
    address: Bodega Bay, CA 94923
    position: [38.31, -123.054]
    waterways: [nearshore]
  ca-spud-point-marina:
    name: Spud Point Marina
    kind: marina
    address: Bodega Bay, CA 94923
    position: [38.329, -123.057]
    waterways: [nearshore]
