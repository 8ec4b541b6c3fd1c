name: Bay St. Louis and Pass Christian

waterways:
  sound:
    name: Mississippi Sound, off the Pass
    type: bay
    point: [30.26, -89.26]
    zones: [GMZ532]
    windStations: []
    waveStations: []
    shelterFactor: 1
  bay:
    name: Bay of St. Louis
    type: bay
    point: [30.345, -89.31]
    zones: [GMZ532]
    windStations: []
    wavesFrom: sound
    shelterFactor: 0.7

launches:
  ms-pass-christian-harbor-ramp:
    name: Pass Christian Harbor Ramp
    kind: ramp
    address: Pass Christian, MS 39571
    position: [30.313, -89.249]
    waterways: [sound, bay]
  ms-washington-street-ramp:
    name: Washington Street Ramp
    kind: ramp
    address: Bay St. Louis, MS 39520
    position: [30.302, -89.327]
    waterways: [sound, bay]
  ms-bay-st-louis-harbor:
    name: Bay St. Louis Harbor
    kind: marina
    address: Bay St. Louis, MS 39520
    position: [30.311, -89.323]
    waterways: [bay, sound]
