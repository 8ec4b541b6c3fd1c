name: Solomons

waterways:
  bay:
    name: Chesapeake Bay, off Cedar Point
    type: bay
    point: [38.32, -76.33]
    zones: [ANZ534, ANZ533]
    windStations: [COVM2, '44062', '44042']
    waveStations: ['44062', '44042']
    shelterFactor: 1
  patuxent:
    name: Patuxent River
    type: bay
    point: [38.31, -76.45]
    zones: [ANZ542]
    windStations: [SLIM2, COVM2]
    wavesFrom: bay
    shelterFactor: 0.7

launches:
  md-solomons-ramp:
    name: Solomons Ramp
    kind: ramp
    address: Solomons, MD 20688
    position: [38.329, -76.468]
    waterways: [patuxent, bay]
  md-spring-cove-marina:
    name: Spring Cove Marina
    kind: marina
    address: Solomons, MD 20688
    position: [38.334, -76.461]
    waterways: [patuxent, bay]
  md-calvert-marina:
    name: Calvert Marina
    kind: marina
    address: Dowell, MD 20629
    position: [38.326, -76.454]
    waterways: [patuxent, bay]
