name: Lake Pontchartrain

waterways:
  south:
    name: Lake Pontchartrain, south shore
    type: bay
    point: [30.08, -90.12]
    zones: [GMZ531]
    windStations: [NWCL1]
    waveStations: []
    shelterFactor: 1
  north:
    name: Lake Pontchartrain, north shore
    type: bay
    point: [30.3, -90.1]
    zones: [GMZ531]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  la-bonnabel-boat-launch:
    name: Bonnabel Boat Launch
    kind: ramp
    address: Metairie, LA 70005
    position: [30.021, -90.142]
    waterways: [south]
  la-seabrook-boat-launch:
    name: Seabrook Boat Launch
    kind: ramp
    address: New Orleans, LA 70126
    position: [30.032, -90.036]
    waterways: [south]
  la-west-end-boat-launch:
    name: West End Boat Launch
    kind: ramp
    address: New Orleans, LA 70124
    position: [30.029, -90.12]
    waterways: [south]
  la-mandeville-harbor-ramp:
    name: Mandeville Harbor Ramp
    kind: ramp
    address: Mandeville, LA 70448
    position: [30.35, -90.059]
    waterways: [north]
  la-orleans-marina:
    name: Orleans Marina
    kind: marina
    address: New Orleans, LA 70124
    position: [30.023, -90.116]
    waterways: [south]
  la-south-shore-harbor-marina:
    name: South Shore Harbor Marina
    kind: marina
    address: New Orleans, LA 70126
    position: [30.041, -90.016]
    waterways: [south]
    tideStation: '8761927'
