name: Oahu

waterways:
  south-shore:
    name: Mamala Bay, off Honolulu
    type: nearshore
    point: [21.26, -157.89]
    zones: [PHZ115]
    windStations: []
    waveStations: ['51211', '51212']
    shelterFactor: 1
  windward:
    name: Pacific, off Kaneohe
    type: nearshore
    point: [21.52, -157.76]
    zones: [PHZ114]
    windStations: []
    waveStations: ['51202']
    shelterFactor: 1
  kaneohe-bay:
    name: Kaneohe Bay
    type: bay
    point: [21.455, -157.81]
    zones: [PHZ114]
    windStations: [MOKH1, HRRH1]
    waveStations: []
    shelterFactor: 1
  waianae:
    name: Pacific, off Waianae
    type: nearshore
    point: [21.43, -158.23]
    zones: [PHZ115]
    windStations: []
    waveStations: ['51212']
    shelterFactor: 1

launches:
  hi-keehi-harbor-ramp:
    name: Keehi Harbor Ramp
    kind: ramp
    address: Honolulu, HI 96819
    position: [21.315, -157.891]
    waterways: [south-shore]
  hi-heeia-kea-ramp:
    name: Heeia Kea Ramp
    kind: ramp
    address: Kaneohe, HI 96744
    position: [21.443, -157.811]
    waterways: [kaneohe-bay, windward]
  hi-waianae-harbor-ramp:
    name: Waianae Harbor Ramp
    kind: ramp
    address: Waianae, HI 96792
    position: [21.449, -158.197]
    waterways: [waianae]
  hi-ala-wai-boat-harbor:
    name: Ala Wai Boat Harbor
    kind: marina
    address: Honolulu, HI 96815
    position: [21.284, -157.842]
    waterways: [south-shore]
  hi-kewalo-basin-harbor:
    name: Kewalo Basin Harbor
    kind: marina
    address: Honolulu, HI 96814
    position: [21.293, -157.857]
    waterways: [south-shore]
