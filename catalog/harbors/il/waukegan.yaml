name: Waukegan and Winthrop Harbor

waterways:
  nearshore:
    name: Lake Michigan, off Waukegan
    type: nearshore
    point: [42.4, -87.77]
    zones: [LMZ740, LMZ646]
    windStations: ['45186', '45187', WHRI2]
    waveStations: ['45186', '45187', '45174']
    shelterFactor: 1

launches:
  il-waukegan-harbor-ramp:
    name: Waukegan Harbor Ramp
    kind: ramp
    address: Waukegan, IL 60085
    position: [42.359, -87.824]
    waterways: [nearshore]
  il-north-point-marina:
    name: North Point Marina
    kind: marina
    address: Winthrop Harbor, IL 60096
    position: [42.486, -87.802]
    waterways: [nearshore]
