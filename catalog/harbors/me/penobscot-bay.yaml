name: Penobscot Bay

waterways:
  west:
    name: West Penobscot Bay
    type: bay
    point: [44.13, -69.0]
    zones: [ANZ151]
    windStations: [MISM1]
    waveStations: ['44033']
    shelterFactor: 1

launches:
  me-rockland-snow-marine-park:
    name: Rockland Snow Marine Park
    kind: ramp
    address: Rockland, ME 04841
    position: [44.092, -69.105]
    waterways: [west]
  me-rockport-marine-park:
    name: Rockport Marine Park
    kind: ramp
    address: Rockport, ME 04856
    position: [44.186, -69.074]
    waterways: [west]
  me-journeys-end-marina:
    name: Journey's End Marina
    kind: marina
    address: Rockland, ME 04841
    position: [44.104, -69.103]
    waterways: [west]
