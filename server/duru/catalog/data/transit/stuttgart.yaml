cityId: stuttgart
ticket: {price: 3.50, currency: EUR, year: 2025}
mainStation: {name: Stuttgart Hauptbahnhof, lat: 48.7834, lng: 9.1807}
airports:
  Stuttgart: Flughafen/Messe
separateFareStations: [Flughafen/Messe]
lines:
  - name: U1
    mode: metro
    colour: "#c7956c"
    headwayMinutes: 10
    termini: [Heslach Vogelrain, Fellbach Lutherkirche]
    stops: [
      Marienplatz, Österreichischer Platz, Rotebühlplatz, Berliner Platz (Hohe Straße),
      Börsenplatz, Hauptbahnhof, Staatsgalerie, Neckartor,
    ]
  - name: U5
    mode: metro
    colour: "#00baf2"
    headwayMinutes: 10
    termini: [Killesberg, Leinfelden Neuer Markt (EUCHNER)]
    stops: [
      Killesberg, Pragfriedhof, Stadtbibliothek, Hauptbahnhof, Schlossplatz, Charlottenplatz,
      Olgaeck,
    ]
  - name: U6
    mode: metro
    colour: "#ec008c"
    headwayMinutes: 10
    termini: [Gerlingen, Flughafen/Messe]
    rideMinutes: 34
    stops: [
      Stadtbibliothek, Hauptbahnhof, Schlossplatz, Charlottenplatz, Olgaeck, Dobelstraße, Bopser,
      Weinsteige, Degerloch, Degerloch Albstraße, Peregrinastraße, Sonnenberg, Riedsee,
      Möhringen Bahnhof, Vaihinger Straße, Rohrer Weg, Möhringen Freibad,
      Fasanenhof (Bonhoefferkirche), Europaplatz, EnBW City, Schelmenwasen, Stadionstraße,
      Messe West, Flughafen/Messe,
    ]
  - name: U7
    mode: metro
    colour: "#0eb48d"
    headwayMinutes: 10
    termini: [Nellingen Ostfildern, Mönchfeld]
    isApproximate: true
    stops: [
      Silberwald, Ruhbank (Fernsehturm), Waldau, Bopser, Dobelstraße, Olgaeck, Charlottenplatz,
      Schlossplatz, Hauptbahnhof, Stadtbibliothek, Pragfriedhof, Löwentorbrücke,
    ]
  - name: U14
    mode: metro
    colour: "#69be51"
    headwayMinutes: 10
    termini: [Vaihingen, Mühlhausen]
    stops: [
      Österreichischer Platz, Rathaus, Charlottenplatz, Staatsgalerie, Neckartor, Stöckach,
      Metzstraße, Mineralbäder, Wilhelma, Rosensteinbrücke,
    ]
  - name: U15
    mode: metro
    colour: "#005aab"
    headwayMinutes: 10
    termini: [Heumaden, Stammheim]
    stops: [
      Silberwald, Ruhbank (Fernsehturm), Stelle, Geroksruhe, Payerstraße, Bubenbad,
      Stafflenbergstraße, Heidehofstraße, Eugensplatz, Olgaeck, Charlottenplatz, Schlossplatz,
      Hauptbahnhof, Stadtbibliothek, Pragfriedhof, Löwentorbrücke,
    ]
  - name: Zacke
    mode: tram
    colour: "#f8b710"
    headwayMinutes: 15
    stops: [
      Degerloch, Zahnradbahnhof, Nägelestraße, Haigst, Wielandshöhe, Pfaffenweg, Liststraße,
      Marienplatz,
    ]
  - name: S1
    mode: train
    colour: "#60a92c"
    headwayMinutes: 15
    termini: [Herrenberg, Kirchheim (Teck)]
    rideMinutes: 12
    stops: [Stadtmitte, Hauptbahnhof, Bad Cannstatt, Neckarpark (Mercedes-Benz), Untertürkheim]
  - name: S6
    mode: train
    colour: "#844c00"
    headwayMinutes: 15
    termini: [Schwabstraße, Weil der Stadt]
    rideMinutes: 13
    stops: [
      Stadtmitte, Hauptbahnhof, Nordbahnhof, Feuerbach, Zuffenhausen, Neuwirtshaus (Porscheplatz),
    ]
  - name: S4 / S5
    mode: train
    colour: "#005aa9"
    headwayMinutes: 8
    termini: [Schwabstraße, Marbach / Bietigheim]
    rideMinutes: 17
    stops: [
      Stadtmitte, Hauptbahnhof, Nordbahnhof, Feuerbach, Zuffenhausen, Kornwestheim, Ludwigsburg,
    ]
  - name: "61"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 20
    rideMinutes: 10
    isApproximate: true
    stops: [Untertürkheim, Rotenberg]
stations:
  Bad Cannstatt: [48.8014, 9.2175]
  Berliner Platz (Hohe Straße): [48.7780, 9.1683]
  Bopser: [48.7680, 9.1837]
  Börsenplatz: [48.7802, 9.1764]
  Bubenbad: [48.7734, 9.1945]
  Charlottenplatz: [48.7761, 9.1830]
  Degerloch: [48.7487, 9.1684]
  Degerloch Albstraße: [48.7463, 9.1631]
  Dobelstraße: [48.7697, 9.1860]
  EnBW City: [48.7117, 9.1675]
  Eugensplatz: [48.7780, 9.1905]
  Europaplatz: [48.7122, 9.1603]
  Fasanenhof (Bonhoefferkirche): [48.7104, 9.1530]
  Feuerbach: [48.8137, 9.1694]
  Flughafen/Messe: [48.6917, 9.1912]
  Geroksruhe: [48.7662, 9.2011]
  Haigst: [48.7551, 9.1723]
  Hauptbahnhof: [48.7834, 9.1807]
  Heidehofstraße: [48.7788, 9.1927]
  Killesberg: [48.7995, 9.1716]
  Kornwestheim: [48.8622, 9.1800]
  Liststraße: [48.7623, 9.1685]
  Löwentorbrücke: [48.8037, 9.1835]
  Ludwigsburg: [48.8919, 9.1854]
  Marienplatz: [48.7643, 9.1683]
  Messe West: [48.6909, 9.1827]
  Metzstraße: [48.7922, 9.2005]
  Mineralbäder: [48.7969, 9.2057]
  Möhringen Bahnhof: [48.7305, 9.1467]
  Möhringen Freibad: [48.7169, 9.1414]
  Nägelestraße: [48.7515, 9.1736]
  Neckarpark (Mercedes-Benz): [48.7920, 9.2411]
  Neckartor: [48.7861, 9.1902]
  Neuwirtshaus (Porscheplatz): [48.8338, 9.1525]
  Nordbahnhof: [48.8031, 9.1897]
  Olgaeck: [48.7741, 9.1861]
  Österreichischer Platz: [48.7704, 9.1760]
  Payerstraße: [48.7697, 9.1956]
  Peregrinastraße: [48.7439, 9.1594]
  Pfaffenweg: [48.7597, 9.1682]
  Pragfriedhof: [48.7982, 9.1826]
  Rathaus: [48.7735, 9.1799]
  Riedsee: [48.7333, 9.1506]
  Rohrer Weg: [48.7221, 9.1367]
  Rosensteinbrücke: [48.8059, 9.2104]
  Rotebühlplatz: [48.7745, 9.1728]
  Rotenberg: [48.7833, 9.2706]
  Ruhbank (Fernsehturm): [48.7533, 9.1950]
  Schelmenwasen: [48.7077, 9.1704]
  Schlossplatz: [48.7790, 9.1790]
  Silberwald: [48.7479, 9.2078]
  Sonnenberg: [48.7410, 9.1535]
  Staatsgalerie: [48.7831, 9.1874]
  Stadionstraße: [48.6945, 9.1754]
  Stadtbibliothek: [48.7906, 9.1812]
  Stadtmitte: [48.7762, 9.1729]
  Stafflenbergstraße: [48.7754, 9.1919]
  Stelle: [48.7612, 9.1998]
  Stöckach: [48.7890, 9.1950]
  Untertürkheim: [48.7798, 9.2506]
  Vaihinger Straße: [48.7278, 9.1392]
  Waldau: [48.7516, 9.1891]
  Weinsteige: [48.7551, 9.1748]
  Wielandshöhe: [48.7573, 9.1702]
  Wilhelma: [48.8039, 9.2082]
  Zahnradbahnhof: [48.7501, 9.1721]
  Zuffenhausen: [48.8294, 9.1667]
