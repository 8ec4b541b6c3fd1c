name: Milwaukee

waterways:
  nearshore:
    name: Lake Michigan, off Milwaukee
    type: nearshore
    point: [43.03, -87.84]
    zones: [LMZ645, LMZ644]
    windStations: ['45013', MLWW3]
    waveStations: ['45013']
    shelterFactor: 1

launches:
  wi-mckinley-ramp:
    name: McKinley Ramp
    kind: ramp
    address: Milwaukee, WI 53202
    position: [43.051, -87.883]
    waterways: [nearshore]
  wi-south-shore-park-ramp:
    name: South Shore Park Ramp
    kind: ramp
    address: Milwaukee, WI 53207
    position: [42.996, -87.882]
    waterways: [nearshore]
  wi-mckinley-marina:
    name: McKinley Marina
    kind: marina
    address: Milwaukee, WI 53202
    position: [43.049, -87.885]
    waterways: [nearshore]
