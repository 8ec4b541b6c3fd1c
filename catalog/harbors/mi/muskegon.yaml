name: Muskegon, Grand Haven and Holland

waterways:
  nearshore:
    name: Lake Michigan, off Muskegon
    type: nearshore
    point: [43.21, -86.38]
    zones: [LMZ847]
    windStations: ['45161', MKGM4]
    waveStations: ['45161', '45029']
    shelterFactor: 1
    camera:
      name: Muskegon pier camera
      position: [43.23, -86.34]
      url: https://www.glerl.noaa.gov/metdata/cams/mkglight01.jpg
  lake:
    name: Muskegon Lake
    type: bay
    point: [43.233, -86.29]
    zones: [LMZ847]
    windStations: [MKGM4, '45161']
    wavesFrom: nearshore
    shelterFactor: 0.7
  grand-haven:
    name: Lake Michigan, off Grand Haven
    type: nearshore
    point: [43.05, -86.29]
    zones: [LMZ846, LMZ847]
    windStations: ['45029', '45161', MKGM4]
    waveStations: ['45029', '45161']
    shelterFactor: 1
  grand-river:
    name: Grand River
    type: river
    point: [43.073, -86.23]
    zones: [LMZ846, LMZ847]
    windStations: ['45029', '45161', MKGM4]
    wavesFrom: grand-haven
    shelterFactor: 0.3
  holland:
    name: Lake Michigan, off Holland
    type: nearshore
    point: [42.78, -86.25]
    zones: [LMZ846, LMZ845]
    windStations: ['45029', HLNM4]
    waveStations: ['45029', '45168']
    shelterFactor: 1
  macatawa:
    name: Lake Macatawa
    type: bay
    point: [42.778, -86.17]
    zones: [LMZ846, LMZ845]
    windStations: ['45029', HLNM4]
    wavesFrom: holland
    shelterFactor: 0.7

launches:
  mi-cottage-grove-ramp:
    name: Cottage Grove Ramp
    kind: ramp
    address: Muskegon, MI 49441
    position: [43.215, -86.315]
    waterways: [lake, nearshore]
  mi-muskegon-state-park-ramp:
    name: Muskegon State Park Ramp
    kind: ramp
    address: Muskegon, MI 49445
    position: [43.249, -86.33]
    waterways: [lake, nearshore]
  mi-harbor-island-ramp:
    name: Harbor Island Ramp
    kind: ramp
    address: Grand Haven, MI 49417
    position: [43.076, -86.229]
    waterways: [grand-river, grand-haven]
  mi-lake-macatawa-ramp:
    name: Lake Macatawa Ramp
    kind: ramp
    address: Holland, MI 49424
    position: [42.791, -86.187]
    waterways: [macatawa, holland]
