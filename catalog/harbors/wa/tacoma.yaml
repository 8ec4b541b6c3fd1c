name: Tacoma and Gig Harbor

waterways:
  commencement-bay:
    name: Commencement Bay and Dalco Passage
    type: bay
    point: [47.31, -122.48]
    zones: [PZZ135]
    windStations: [WPOW1, TCMW1]
    waveStations: []
    shelterFactor: 1
  narrows:
    name: Tacoma Narrows
    type: bay
    point: [47.27, -122.548]
    zones: [PZZ135]
    windStations: [WPOW1, TCMW1]
    waveStations: []
    shelterFactor: 1

launches:
  wa-point-defiance-ramp:
    name: Point Defiance Ramp
    kind: ramp
    address: Tacoma, WA 98407
    position: [47.306, -122.513]
    waterways: [commencement-bay, narrows]
