name: Point Judith

waterways:
  sound:
    name: Block Island Sound
    type: nearshore
    point: [41.32, -71.54]
    zones: [ANZ237, ANZ235]
    windStations: [BUZM3]
    waveStations: ['44097']
    shelterFactor: 1
  pond:
    name: Point Judith Pond
    type: bay
    point: [41.4, -71.507]
    zones: [ANZ237, ANZ235]
    windStations: [BUZM3, NWPR1]
    waveStations: []
    shelterFactor: 1

launches:
  ri-galilee-ramp:
    name: Galilee Ramp
    kind: ramp
    address: Narragansett, RI 02882
    position: [41.383, -71.507]
    waterways: [pond, sound]
  ri-ram-point-marina:
    name: Ram Point Marina
    kind: marina
    address: Wakefield, RI 02879
    position: [41.426, -71.497]
    waterways: [pond, sound]
    tideStation: '8455083'
