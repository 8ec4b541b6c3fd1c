name: Whittier

waterways:
  passage-canal:
    name: Passage Canal
    type: bay
    point: [60.815, -148.56]
    zones: [PKZ723]
    windStations: [PPXA2, '46081', WIXA2]
    waveStations: []
    shelterFactor: 1
  sound:
    name: Western Prince William Sound
    type: nearshore
    point: [60.77, -148.2]
    zones: [PKZ724]
    windStations: ['46081', PPXA2]
    waveStations: ['46081']
    shelterFactor: 1
    camera:
      name: Western Prince William Sound buoy camera
      position: [60.8, -148.28]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=46081

launches:
  ak-whittier-harbor-ramp:
    name: Whittier Harbor Ramp
    kind: ramp
    address: Whittier, AK 99693
    position: [60.777, -148.686]
    waterways: [passage-canal, sound]
  ak-whittier-boat-harbor:
    name: Whittier Boat Harbor
    kind: marina
    address: Whittier, AK 99693
    position: [60.777, -148.69]
    waterways: [passage-canal, sound]
