name: Buffalo

waterways:
  lake:
    name: Lake Erie, off Buffalo
    type: nearshore
    point: [42.82, -78.93]
    zones: [LEZ041]
    windStations: ['4403586', '45142', BUFN6]
    waveStations: ['45142']
    shelterFactor: 1
  niagara:
    name: Upper Niagara River
    type: river
    point: [42.96, -78.935]
    zones: [LEZ020]
    windStations: [BUFN6]
    wavesFrom: lake
    shelterFactor: 0.3

launches:
  ny-buffalo-harbor-state-park:
    name: Buffalo Harbor State Park
    kind: ramp
    address: Buffalo, NY 14203
    position: [42.847, -78.865]
    waterways: [lake]
  ny-sheridan-drive-ramp:
    name: Sheridan Drive Ramp
    kind: ramp
    address: Tonawanda, NY 14150
    position: [42.965, -78.925]
    waterways: [niagara, lake]
  ny-erie-basin-marina:
    name: Erie Basin Marina
    kind: marina
    address: Buffalo, NY 14202
    position: [42.881, -78.887]
    waterways: [lake, niagara]
