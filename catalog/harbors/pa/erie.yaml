name: Erie and Presque Isle

waterways:
  lake:
    name: Lake Erie, off Presque Isle
    type: nearshore
    point: [42.17, -80.18]
    zones: [LEZ149]
    windStations: [CBLO1, WCRP1, NREP1]
    waveStations: []
    shelterFactor: 1
  bay:
    name: Presque Isle Bay
    type: bay
    point: [42.14, -80.11]
    zones: [LEZ149]
    windStations: [CBLO1, WCRP1, NREP1]
    wavesFrom: lake
    shelterFactor: 0.7

launches:
  pa-lampe-marina-ramp:
    name: Lampe Marina Ramp
    kind: ramp
    address: Erie, PA 16507
    position: [42.148, -80.076]
    waterways: [lake, bay]
  pa-walnut-creek-access:
    name: Walnut Creek Access
    kind: ramp
    address: Fairview, PA 16415
    position: [42.077, -80.237]
    waterways: [lake]
  pa-chestnut-street-ramp:
    name: Chestnut Street Ramp
    kind: ramp
    address: Erie, PA 16507
    position: [42.133, -80.098]
    waterways: [bay, lake]
  pa-presque-isle-marina:
    name: Presque Isle Marina
    kind: marina
    address: Erie, PA 16505
    position: [42.154, -80.12]
    waterways: [bay, lake]
  pa-perrys-landing-marina:
    name: Perry's Landing Marina
    kind: marina
    address: Erie, PA 16507
    position: [42.13, -80.11]
    waterways: [bay, lake]
