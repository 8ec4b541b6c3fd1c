name: Port Jefferson and Mount Sinai

waterways:
  sound:
    name: Long Island Sound, off Port Jeff
    type: bay
    point: [41.01, -73.1]
    zones: [ANZ335, ANZ331]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  ny-port-jefferson-ramp:
    name: Port Jefferson Ramp
    kind: ramp
    address: Port Jefferson, NY 11777
    position: [40.946, -73.073]
    waterways: [sound]
  ny-danfords-marina:
    name: Danfords Marina
    kind: marina
    address: Port Jefferson, NY 11777
    position: [40.949, -73.069]
    waterways: [sound]
