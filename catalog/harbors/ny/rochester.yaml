name: Rochester

waterways:
  lake:
    name: Lake Ontario, off Rochester
    type: nearshore
    point: [43.29, -77.56]
    zones: [LOZ043]
    windStations: ['45012', RPRN6]
    waveStations: ['45012']
    shelterFactor: 1
  genesee:
    name: Genesee River
    type: river
    point: [43.25, -77.61]
    zones: [LOZ043]
    windStations: [RPRN6, '45012']
    wavesFrom: lake
    shelterFactor: 0.3

launches:
  ny-port-of-rochester-ramp:
    name: Port of Rochester Ramp
    kind: ramp
    address: Rochester, NY 14612
    position: [43.253, -77.609]
    waterways: [genesee, lake]
  ny-port-of-rochester-marina:
    name: Port of Rochester Marina
    kind: marina
    address: Rochester, NY 14612
    position: [43.255, -77.609]
    waterways: [genesee, lake]
