name: Baltimore and Middle River

waterways:
  bay:
    name: Upper Chesapeake Bay
    type: bay
    point: [39.19, -76.33]
    zones: [ANZ531]
    windStations: [TPLM2, TCBM2]
    waveStations: ['44063']
    shelterFactor: 1
  patapsco:
    name: Patapsco River
    type: bay
    point: [39.21, -76.52]
    zones: [ANZ538]
    windStations: ['44080', FSKM2, BLTM2]
    waveStations: ['44080']
    shelterFactor: 1
  middle-river:
    name: Middle River
    type: river
    point: [39.305, -76.41]
    zones: [ANZ531]
    windStations: [FSKM2, TCBM2]
    wavesFrom: bay
    shelterFactor: 0.5

launches:
  md-fort-armistead-park:
    name: Fort Armistead Park
    kind: ramp
    address: Baltimore, MD 21226
    position: [39.208, -76.533]
    waterways: [patapsco, bay]
  md-rocky-point-park:
    name: Rocky Point Park
    kind: ramp
    address: Essex, MD 21221
    position: [39.249, -76.403]
    waterways: [bay, middle-river]
  md-baltimore-inner-harbor-marina:
    name: Baltimore Inner Harbor Marina
    kind: marina
    address: Baltimore, MD 21230
    position: [39.282, -76.609]
    waterways: [patapsco, bay]
  md-anchorage-marina:
    name: Anchorage Marina
    kind: marina
    address: Baltimore, MD 21224
    position: [39.28, -76.583]
    waterways: [patapsco, bay]
