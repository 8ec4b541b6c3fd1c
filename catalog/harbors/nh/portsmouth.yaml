name: Portsmouth and the Seacoast

waterways:
  nearshore:
    name: Atlantic, off the Isles of Shoals
    type: nearshore
    point: [42.99, -70.68]
    zones: [ANZ154]
    windStations: ['44030', '44029']
    waveStations: ['44098', '44030']
    shelterFactor: 1
  piscataqua:
    name: Piscataqua River
    type: river
    point: [43.075, -70.735]
    zones: [ANZ154]
    windStations: [CMLN3, '44030']
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  nh-peirce-island-ramp:
    name: Peirce Island Ramp
    kind: ramp
    address: Portsmouth, NH 03801
    position: [43.075, -70.748]
    waterways: [piscataqua, nearshore]
  nh-rye-harbor-ramp:
    name: Rye Harbor Ramp
    kind: ramp
    address: Rye, NH 03870
    position: [43.002, -70.752]
    waterways: [nearshore]
  nh-hampton-harbor-ramp:
    name: Hampton Harbor Ramp
    kind: ramp
    address: Hampton, NH 03842
    position: [42.899, -70.818]
    waterways: [nearshore]
  nh-wentworth-by-the-sea-marina:
    name: Wentworth by the Sea Marina
    kind: marina
    address: New Castle, NH 03854
    position: [43.058, -70.727]
    waterways: [piscataqua, nearshore]
