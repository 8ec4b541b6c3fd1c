name: Narragansett Bay

waterways:
  lower-bay:
    name: Lower Narragansett Bay
    type: bay
    point: [41.56, -71.34]
    zones: [ANZ236]
    windStations: [PTCR1, NWPR1, PDVR1]
    waveStations: []
    shelterFactor: 1
  upper-bay:
    name: Upper Narragansett Bay
    type: bay
    point: [41.69, -71.33]
    zones: [ANZ236]
    windStations: [CPTR1, PTCR1]
    waveStations: []
    shelterFactor: 1
  sound:
    name: Rhode Island Sound
    type: nearshore
    point: [41.41, -71.36]
    zones: [ANZ235]
    windStations: [BUZM3]
    waveStations: ['44085', '44097']
    shelterFactor: 1

launches:
  ri-fort-adams-state-park:
    name: Fort Adams State Park
    kind: ramp
    address: Newport, RI 02840
    position: [41.473, -71.338]
    waterways: [lower-bay, sound]
  ri-wilson-park:
    name: Wilson Park
    kind: ramp
    address: North Kingstown, RI 02852
    position: [41.578, -71.452]
    waterways: [lower-bay, upper-bay]
  ri-colt-state-park:
    name: Colt State Park
    kind: ramp
    address: Bristol, RI 02809
    position: [41.686, -71.296]
    waterways: [upper-bay, lower-bay]
  ri-haines-memorial-park:
    name: Haines Memorial Park
    kind: ramp
    address: Barrington, RI 02806
    position: [41.754, -71.353]
    waterways: [upper-bay, lower-bay]
  ri-goddard-park:
    name: Goddard Park
    kind: ramp
    address: Warwick, RI 02818
    position: [41.654, -71.444]
    waterways: [upper-bay, lower-bay]
