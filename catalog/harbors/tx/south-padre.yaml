name: South Padre Island

waterways:
  nearshore:
    name: Gulf, off Brazos Santiago Pass
    type: nearshore
    point: [26.07, -97.11]
    zones: [GMZ150]
    windStations: [BZST2, PCGT2]
    waveStations: []
    shelterFactor: 1
  laguna-madre:
    name: Lower Laguna Madre
    type: bay
    point: [26.15, -97.25]
    zones: [GMZ130]
    windStations: [RLIT2, BZST2, PCGT2]
    waveStations: []
    shelterFactor: 1

launches:
  tx-isla-blanca-park:
    name: Isla Blanca Park
    kind: ramp
    address: South Padre Island, TX 78597
    position: [26.069, -97.163]
    waterways: [laguna-madre, nearshore]
  tx-pompano-park:
    name: Pompano Park
    kind: ramp
    address: Port Isabel, TX 78578
    position: [26.075, -97.216]
    waterways: [laguna-madre, nearshore]
  tx-sea-ranch-marina:
    name: Sea Ranch Marina
    kind: marina
    address: South Padre Island, TX 78597
    position: [26.076, -97.166]
    waterways: [laguna-madre, nearshore]
