name: Maui

waterways:
  maalaea-bay:
    name: Maalaea Bay
    type: nearshore
    point: [20.76, -156.49]
    zones: [PHZ119, PHZ118]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  hi-kihei-ramp:
    name: Kihei Ramp
    kind: ramp
    address: Kihei, HI 96753
    position: [20.708, -156.446]
    waterways: [maalaea-bay]
  hi-maalaea-harbor:
    name: Maalaea Harbor
    kind: marina
    address: Wailuku, HI 96793
    position: [20.791, -156.511]
    waterways: [maalaea-bay]
