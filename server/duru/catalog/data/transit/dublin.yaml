cityId: dublin
ticket: {price: 2.00, currency: EUR, year: 2025}
mainStation: {name: Dublin Heuston, lat: 53.3467, lng: -6.2917}
otherStations:
  - name: Dublin Connolly
    lat: 53.3518
    lng: -6.2495
    dayTrainCityIds: [belfast]
airports:
  Dublin: Dublin Airport
lines:
  - name: Luas Green
    mode: tram
    colour: "#008531"
    headwayMinutes: 5
    termini: [Bride's Glen, Broombridge]
    stops: [
      Ranelagh, Charlemont, Harcourt, St. Stephen's Green, Dawson, Westmoreland, O'Connell - GPO,
      O'Connell Upper, Dominick, Broadstone - University, Grangegorman, Phibsborough,
    ]
  - name: Luas Red
    mode: tram
    colour: "#cd5c5c"
    headwayMinutes: 5
    termini: [Saggart / Tallaght, The Point / Connolly]
    stops: [
      Suir Road, Rialto, Fatima, James's, Heuston, Museum, Smithfield, Four Courts, Jervis,
      Abbey Street, Busáras, George's Dock, Mayor Square - NCI, Spencer Dock, The Point,
    ]
  - name: DART
    mode: train
    colour: "#8cc63f"
    headwayMinutes: 20
    termini: [Bray, Howth]
    rideMinutes: 30
    isApproximate: true
    stops: [Pearse, Tara Street, Connolly, Clontarf Road, Raheny, Howth Junction, Sutton, Howth]
  - name: Dublin Express
    mode: bus
    colour: "#1d1d6b"
    headwayMinutes: 15
    rideMinutes: 40
    hasSeparateFare: true
    isApproximate: true
    stops: [Dublin Airport, Custom House Quay, Heuston]
stations:
  Abbey Street: [53.3486, -6.2582]
  Broadstone - University: [53.3541, -6.2738]
  Busáras: [53.3501, -6.2515]
  Charlemont: [53.3307, -6.2587]
  Clontarf Road: [53.3629, -6.2275]
  Connolly: [53.3518, -6.2495]
  Custom House Quay: [53.3480, -6.2510]
  Dawson: [53.3421, -6.2580]
  Dominick: [53.3514, -6.2656]
  Dublin Airport: [53.4280, -6.2441]
  Fatima: [53.3384, -6.2925]
  Four Courts: [53.3469, -6.2737]
  George's Dock: [53.3495, -6.2476]
  Grangegorman: [53.3571, -6.2773]
  Harcourt: [53.3334, -6.2626]
  Heuston: [53.3467, -6.2917]
  Howth: [53.3891, -6.0740]
  Howth Junction: [53.3909, -6.1567]
  James's: [53.3419, -6.2933]
  Jervis: [53.3477, -6.2655]
  Mayor Square - NCI: [53.3492, -6.2434]
  Museum: [53.3479, -6.2867]
  O'Connell - GPO: [53.3488, -6.2599]
  O'Connell Upper: [53.3516, -6.2611]
  Pearse: [53.3433, -6.2483]
  Phibsborough: [53.3604, -6.2789]
  Raheny: [53.3815, -6.1770]
  Ranelagh: [53.3263, -6.2562]
  Rialto: [53.3379, -6.2972]
  Smithfield: [53.3472, -6.2778]
  Spencer Dock: [53.3488, -6.2372]
  St. Stephen's Green: [53.3391, -6.2613]
  Suir Road: [53.3366, -6.3073]
  Sutton: [53.3920, -6.1165]
  Tara Street: [53.3470, -6.2542]
  The Point: [53.3484, -6.2292]
  Westmoreland: [53.3463, -6.2590]
