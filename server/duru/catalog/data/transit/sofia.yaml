cityId: sofia
ticket: {price: 0.80, currency: EUR, year: 2026}
mainStation: {name: Sofia Central, lat: 42.7109, lng: 23.3203}
airports:
  Vasil Levski: Sofia Airport
lines:
  - name: M4
    mode: metro
    colour: "#ffe119"
    headwayMinutes: 6
    termini: [Sofia Airport, Slivnitsa]
    stops: [
      Sofia Airport, Sofiyska Sveta Gora, Iskarsko Shose, Druzhba, Inter Expo Center, Mladost 3,
      Mladost 1, Musagenitsa, G. M. Dimitrov, Joliot-Curie, Vasil Levski Stadium, Sofia University,
      Serdika, Opalchenska,
    ]
  - name: M2
    mode: metro
    colour: "#0000ff"
    headwayMinutes: 6
    termini: [Obelya, Vitosha]
    stops: [
      Central Railway Station, Lavov Most, Serdika, NDK, European Union, James Bourchier, Vitosha,
    ]
  - name: M3
    mode: metro
    colour: "#3cb44b"
    headwayMinutes: 6
    termini: [Hadzhi Dimitar, Gorna Banya]
    stops: [Teatralna, Orlov Most, Patriarch Evtimiy, NDK, Medical University]
  - name: "64"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 20
    termini: [Vitosha, Boyana]
    rideMinutes: 18
    isApproximate: true
    stops: [Vitosha, Boyana Church]
stations:
  Boyana Church: [42.6465, 23.2680]
  Central Railway Station: [42.7109, 23.3203]
  Druzhba: [42.6592, 23.3946]
  European Union: [42.6796, 23.3215]
  G. M. Dimitrov: [42.6629, 23.3576]
  Inter Expo Center: [42.6496, 23.3936]
  Iskarsko Shose: [42.6687, 23.4024]
  James Bourchier: [42.6703, 23.3203]
  Joliot-Curie: [42.6716, 23.3505]
  Lavov Most: [42.7060, 23.3237]
  Medical University: [42.6866, 23.3094]
  Mladost 1: [42.6533, 23.3729]
  Mladost 3: [42.6465, 23.3837]
  Musagenitsa: [42.6586, 23.3644]
  NDK: [42.6885, 23.3185]
  Opalchenska: [42.6997, 23.3112]
  Orlov Most: [42.6906, 23.3361]
  Patriarch Evtimiy: [42.6882, 23.3271]
  Serdika: [42.6983, 23.3212]
  Sofia Airport: [42.6879, 23.4161]
  Sofia University: [42.6921, 23.3349]
  Sofiyska Sveta Gora: [42.6764, 23.4102]
  Teatralna: [42.6971, 23.3468]
  Vasil Levski Stadium: [42.6861, 23.3324]
  Vitosha: [42.6581, 23.3163]
