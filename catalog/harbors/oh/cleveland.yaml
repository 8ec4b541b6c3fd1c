name: Cleveland

waterways:
  lake:
    name: Lake Erie, off Cleveland
    type: nearshore
    point: [41.53, -81.75]
    zones: [LEZ146]
    windStations: ['45176', '45205', CNDO1]
    waveStations: ['45176', '45196', '45164']
    shelterFactor: 1
  rocky-river:
    name: Rocky River
    type: river
    point: [41.483, -81.828]
    zones: [LEZ146]
    windStations: ['45196', CNDO1]
    wavesFrom: lake
    shelterFactor: 0.3

launches:
  oh-edgewater-park-ramp:
    name: Edgewater Park Ramp
    kind: ramp
    address: Cleveland, OH 44102
    position: [41.494, -81.728]
    waterways: [lake]
  oh-gordon-park-ramp:
    name: Gordon Park Ramp
    kind: ramp
    address: Cleveland, OH 44108
    position: [41.541, -81.634]
    waterways: [lake]
  oh-rocky-river-ramp:
    name: Rocky River Ramp
    kind: ramp
    address: Lakewood, OH 44107
    position: [41.48, -81.832]
    waterways: [rocky-river, lake]
  oh-edgewater-marina:
    name: Edgewater Marina
    kind: marina
    address: Cleveland, OH 44102
    position: [41.493, -81.73]
    waterways: [lake]
  oh-east-55th-street-marina:
    name: East 55th Street Marina
    kind: marina
    address: Cleveland, OH 44103
    position: [41.534, -81.652]
    waterways: [lake]
