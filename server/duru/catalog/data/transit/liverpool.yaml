cityId: liverpool
ticket: {price: 2.00, currency: GBP, year: 2025}
mainStation: {name: Liverpool Lime Street, lat: 53.4078, lng: -2.9783}
airports:
  John Lennon: Liverpool Airport
lines:
  - name: Northern
    mode: train
    colour: "#036ebc"
    headwayMinutes: 15
    termini: [Southport, Hunts Cross]
    stops: [
      Blundellsands & Crosby, Waterloo, Seaforth & Litherland, Bootle New Strand,
      Bootle Oriel Road, Bank Hall, Sandhills, Moorfields, Liverpool Central, Brunswick,
      St Michaels, Aigburth, Cressington, Liverpool South Parkway,
    ]
  - name: Wirral
    mode: train
    colour: "#00a94f"
    headwayMinutes: 5
    isOneWay: true
    stops: [
      Hamilton Square, Liverpool James Street, Moorfields, Liverpool Lime Street,
      Liverpool Central, Liverpool James Street, Hamilton Square,
    ]
  - name: "17"
    mode: bus
    colour: "#00a3a1"
    headwayMinutes: 10
    termini: [Queen Square, Fazakerley]
    rideMinutes: 18
    isApproximate: true
    stops: [Queen Square, Anfield]
  - name: "86A"
    mode: bus
    colour: "#00a3a1"
    headwayMinutes: 12
    rideMinutes: 50
    isApproximate: true
    stops: [
      Liverpool ONE, Catharine Street, Smithdown Road, Penny Lane, Forthlin Road,
      Liverpool South Parkway, Liverpool Airport,
    ]
  - name: Wirral
    mode: train
    colour: "#00a654"
    headwayMinutes: 15
    termini: [Chester / Ellesmere Port, Liverpool]
    stops: [
      Port Sunlight, Bebington, Rock Ferry, Green Lane, Birkenhead Central, Hamilton Square,
      Liverpool James Street,
    ]
stations:
  Aigburth: [53.3644, -2.9264]
  Anfield: [53.4305, -2.9630]
  Bank Hall: [53.4379, -2.9878]
  Bebington: [53.3577, -3.0031]
  Birkenhead Central: [53.3881, -3.0209]
  Blundellsands & Crosby: [53.4877, -3.0404]
  Bootle New Strand: [53.4528, -2.9946]
  Bootle Oriel Road: [53.4467, -2.9957]
  Brunswick: [53.3831, -2.9759]
  Catharine Street: [53.3990, -2.9680]
  Cressington: [53.3587, -2.9122]
  Forthlin Road: [53.3705, -2.8960]
  Green Lane: [53.3832, -3.0162]
  Hamilton Square: [53.3943, -3.0140]
  Liverpool Airport: [53.3370, -2.8555]
  Liverpool Central: [53.4043, -2.9799]
  Liverpool James Street: [53.4049, -2.9920]
  Liverpool Lime Street: [53.4078, -2.9783]
  Liverpool ONE: [53.4020, -2.9875]
  Liverpool South Parkway: [53.3578, -2.8900]
  Moorfields: [53.4086, -2.9900]
  Penny Lane: [53.3890, -2.9155]
  Port Sunlight: [53.3487, -2.9983]
  Queen Square: [53.4075, -2.9825]
  Rock Ferry: [53.3728, -3.0108]
  Sandhills: [53.4298, -2.9918]
  Seaforth & Litherland: [53.4656, -3.0048]
  Smithdown Road: [53.3925, -2.9350]
  St Michaels: [53.3760, -2.9537]
  Waterloo: [53.4745, -3.0249]
