name: Duluth and the North Shore

waterways:
  lake:
    name: Lake Superior, off Duluth
    type: nearshore
    point: [46.82, -91.98]
    zones: [LSZ144, LSZ145]
    windStations: ['45027', '45028', DULM5]
    waveStations: ['45028', '45027']
    shelterFactor: 1
  harbor:
    name: Superior Bay
    type: bay
    point: [46.745, -92.075]
    zones: [LSZ144, LSZ145]
    windStations: ['45027', DULM5]
    wavesFrom: lake
    shelterFactor: 0.7
  two-harbors:
    name: Lake Superior, off Two Harbors
    type: nearshore
    point: [46.98, -91.67]
    zones: [LSZ144, LSZ143]
    windStations: ['45219', '45028']
    waveStations: ['45028']
    shelterFactor: 1

launches:
  mn-mcquade-small-craft-harbor:
    name: McQuade Small Craft Harbor
    kind: ramp
    address: Duluth, MN 55804
    position: [46.881, -91.921]
    waterways: [lake]
  mn-rices-point-ramp:
    name: Rice's Point Ramp
    kind: ramp
    address: Duluth, MN 55802
    position: [46.752, -92.102]
    waterways: [harbor, lake]
  mn-agate-bay-ramp:
    name: Agate Bay Ramp
    kind: ramp
    address: Two Harbors, MN 55616
    position: [47.015, -91.665]
    waterways: [two-harbors]
  mn-knife-river-marina:
    name: Knife River Marina
    kind: marina
    address: Knife River, MN 55609
    position: [46.945, -91.781]
    waterways: [two-harbors]
  wi-barkers-island-marina:
    name: Barker's Island Marina
    kind: marina
    address: Superior, WI 54880
    position: [46.716, -92.055]
    waterways: [harbor, lake]
