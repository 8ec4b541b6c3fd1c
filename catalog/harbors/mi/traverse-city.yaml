name: Grand Traverse Bay

waterways:
  west-bay:
    name: West Grand Traverse Bay
    type: bay
    point: [44.83, -85.6]
    zones: [LMZ323]
    windStations: []
    waveStations: []
    shelterFactor: 1
  east-bay:
    name: East Grand Traverse Bay
    type: bay
    point: [44.82, -85.52]
    zones: [LMZ323]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  mi-elmwood-township-ramp:
    name: Elmwood Township Ramp
    kind: ramp
    address: Traverse City, MI 49684
    position: [44.788, -85.635]
    waterways: [west-bay]
  mi-bowers-harbor-ramp:
    name: Bowers Harbor Ramp
    kind: ramp
    address: Traverse City, MI 49686
    position: [44.895, -85.525]
    waterways: [west-bay]
  mi-east-arm-ramp:
    name: East Arm Ramp
    kind: ramp
    address: Traverse City, MI 49686
    position: [44.809, -85.561]
    waterways: [east-bay]
  mi-clinch-park-marina:
    name: Clinch Park Marina
    kind: marina
    address: Traverse City, MI 49684
    position: [44.767, -85.622]
    waterways: [west-bay]
