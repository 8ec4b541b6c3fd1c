name: Lake St. Clair and the Detroit River

waterways:
  lake:
    name: Lake St. Clair
    type: bay
    point: [42.5, -82.79]
    zones: [LCZ460]
    windStations: ['45147', CLSM4]
    waveStations: ['45147']
    shelterFactor: 1
  erie:
    name: Lake Erie, off Pointe Mouillee
    type: nearshore
    point: [41.97, -83.17]
    zones: [LEZ444]
    windStations: ['45165', TWCO1]
    waveStations: []
    shelterFactor: 1
  detroit-river:
    name: Lower Detroit River
    type: river
    point: [42.13, -83.172]
    zones: [LCZ423]
    windStations: [TWCO1, CLSM4]
    wavesFrom: erie
    shelterFactor: 0.5

launches:
  mi-lake-st-clair-metropark:
    name: Lake St. Clair Metropark
    kind: ramp
    address: Harrison Township, MI 48045
    position: [42.581, -82.794]
    waterways: [lake]
  mi-harley-ensign-ramp:
    name: Harley Ensign Ramp
    kind: ramp
    address: Harrison Township, MI 48045
    position: [42.593, -82.775]
    waterways: [lake]
  mi-elizabeth-park-ramp:
    name: Elizabeth Park Ramp
    kind: ramp
    address: Trenton, MI 48183
    position: [42.128, -83.178]
    waterways: [detroit-river, erie]
  mi-lake-erie-metropark:
    name: Lake Erie Metropark
    kind: ramp
    address: Rockwood, MI 48173
    position: [42.08, -83.194]
    waterways: [detroit-river, erie]
  mi-macray-harbor:
    name: MacRay Harbor
    kind: marina
    address: Harrison Township, MI 48045
    position: [42.606, -82.803]
    waterways: [lake]
