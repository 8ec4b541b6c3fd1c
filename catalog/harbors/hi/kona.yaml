name: Kona

waterways:
  nearshore:
    name: Pacific, off Honokohau
    type: nearshore
    point: [19.66, -156.07]
    zones: [PHZ123]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  hi-honokohau-harbor-ramp:
    name: Honokohau Harbor Ramp
    kind: ramp
    address: Kailua-Kona, HI 96740
    position: [19.67, -156.022]
    waterways: [nearshore]
  hi-honokohau-harbor:
    name: Honokohau Harbor
    kind: marina
    address: Kailua-Kona, HI 96740
    position: [19.669, -156.024]
    waterways: [nearshore]
