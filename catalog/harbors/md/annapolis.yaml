name: Annapolis

waterways:
  bay:
    name: Chesapeake Bay, off Annapolis
    type: bay
    point: [38.95, -76.41]
    zones: [ANZ532, ANZ531]
    windStations: [TPLM2, '44063']
    waveStations: ['44063', '44062']
    shelterFactor: 1
  severn:
    name: Severn River
    type: river
    point: [38.985, -76.475]
    zones: [ANZ532]
    windStations: ['44063', TPLM2, APAM2]
    wavesFrom: bay
    shelterFactor: 0.3

launches:
  md-truxtun-park:
    name: Truxtun Park
    kind: ramp
    address: Annapolis, MD 21403
    position: [38.968, -76.499]
    waterways: [severn, bay]
  md-sandy-point-state-park:
    name: Sandy Point State Park
    kind: ramp
    address: Annapolis, MD 21409
    position: [39.012, -76.401]
    waterways: [bay, severn]
  md-annapolis-city-marina:
    name: Annapolis City Marina
    kind: marina
    address: Annapolis, MD 21403
    position: [38.971, -76.484]
    waterways: [severn, bay]
  md-bert-jabin-yacht-yard:
    name: Bert Jabin Yacht Yard
    kind: marina
    address: Annapolis, MD 21403
    position: [38.96, -76.482]
    waterways: [severn, bay]
