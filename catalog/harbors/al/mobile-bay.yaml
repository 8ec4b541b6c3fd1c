name: Mobile Bay and Dauphin Island

waterways:
  nearshore:
    name: Gulf, off Dauphin Island
    type: nearshore
    point: [30.16, -88.07]
    zones: [GMZ650]
    windStations: [FRMA1, DPHA1, '42012']
    waveStations: ['42357', '42012']
    shelterFactor: 1
  south:
    name: South Mobile Bay
    type: bay
    point: [30.31, -88.0]
    zones: [GMZ631, GMZ632]
    windStations: [FRMA1, DPHA1, DILA1]
    waveStations: []
    shelterFactor: 1
  north:
    name: North Mobile Bay
    type: bay
    point: [30.54, -88.0]
    zones: [GMZ630]
    windStations: [FRMA1, MCGA1]
    waveStations: []
    shelterFactor: 1

launches:
  al-billy-goat-hole:
    name: Billy Goat Hole
    kind: ramp
    address: Dauphin Island, AL 36528
    position: [30.25, -88.077]
    waterways: [south, nearshore]
  al-fort-morgan-ramp:
    name: Fort Morgan Ramp
    kind: ramp
    address: Gulf Shores, AL 36542
    position: [30.232, -88.018]
    waterways: [south, nearshore]
  al-fairhope-pier-street-ramp:
    name: Fairhope Pier Street Ramp
    kind: ramp
    address: Fairhope, AL 36532
    position: [30.518, -87.916]
    waterways: [north, south]
  al-dauphin-island-marina:
    name: Dauphin Island Marina
    kind: marina
    address: Dauphin Island, AL 36528
    position: [30.264, -88.113]
    waterways: [south, nearshore]
  al-dog-river-marina:
    name: Dog River Marina
    kind: marina
    address: Mobile, AL 36605
    position: [30.568, -88.089]
    waterways: [north, south]
