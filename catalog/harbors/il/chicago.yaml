name: Chicago

waterways:
  nearshore:
    name: Lake Michigan, off Chicago
    type: nearshore
    point: [41.88, -87.57]
    zones: [LMZ741, LMZ742, LMZ743]
    windStations: [CHII2, '45198', CNII2]
    waveStations: ['45198', '45174']
    shelterFactor: 1
    camera:
      name: Chicago crib camera
      position: [41.92, -87.57]
      url: https://www.glerl.noaa.gov/metdata/cams/chi01.jpg

launches:
  il-burnham-harbor-ramp:
    name: Burnham Harbor Ramp
    kind: ramp
    address: Chicago, IL 60605
    position: [41.859, -87.612]
    waterways: [nearshore]
  il-diversey-harbor-ramp:
    name: Diversey Harbor Ramp
    kind: ramp
    address: Chicago, IL 60614
    position: [41.932, -87.635]
    waterways: [nearshore]
  il-calumet-park-ramp:
    name: Calumet Park Ramp
    kind: ramp
    address: Chicago, IL 60617
    position: [41.722, -87.525]
    waterways: [nearshore]
  il-montrose-harbor:
    name: Montrose Harbor
    kind: marina
    address: Chicago, IL 60613
    position: [41.962, -87.639]
    waterways: [nearshore]
  il-31st-street-harbor:
    name: 31st Street Harbor
    kind: marina
    address: Chicago, IL 60616
    position: [41.836, -87.605]
    waterways: [nearshore]
  il-burnham-harbor:
    name: Burnham Harbor
    kind: marina
    address: Chicago, IL 60605
    position: [41.86, -87.611]
    waterways: [nearshore]
