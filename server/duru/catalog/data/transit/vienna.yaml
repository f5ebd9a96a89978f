cityId: vienna
ticket: {price: 3.20, currency: EUR, year: 2026}
mainStation: {name: Wien Hauptbahnhof, lat: 48.1871, lng: 16.3734}
airports:
  Vienna International: Flughafen Wien
lines:
  - name: U1
    mode: metro
    colour: "#e3000f"
    headwayMinutes: 4
    termini: [Oberlaa, Leopoldau]
    stops: [
      "Südtiroler Platz-Hauptbahnhof", Taubstummengasse, Karlsplatz, Stephansplatz, Schwedenplatz,
      Nestroyplatz, Praterstern, Vorgartenstraße, Donauinsel, Kaisermühlen - VIC, Alte Donau,
    ]
  - name: U2
    mode: metro
    colour: "#a862a4"
    headwayMinutes: 4
    termini: [Karlsplatz, Seestadt]
    stops: [
      Karlsplatz, Museumsquartier, Volkstheater, Rathaus, Schottentor, Schottenring, Taborstraße,
      Praterstern, Messe-Prater, Krieau,
    ]
  - name: U3
    mode: metro
    colour: "#ef7c00"
    headwayMinutes: 4
    termini: [Ottakring, Simmering]
    stops: [
      Westbahnhof, Zieglergasse, Neubaugasse, Volkstheater, Herrengasse, Stephansplatz, Stubentor,
      Landstraße, Rochusgasse, Kardinal-Nagl-Platz, Schlachthausgasse, Erdberg, Gasometer,
    ]
  - name: U4
    mode: metro
    colour: "#319f49"
    headwayMinutes: 4
    termini: [Hütteldorf, Heiligenstadt]
    stops: [
      Hietzing, Schönbrunn, Meidling Hauptstraße, Längenfeldgasse, Margaretengürtel, Pilgramgasse,
      Kettenbrückengasse, Karlsplatz, Stadtpark, Landstraße, Schwedenplatz, Schottenring,
      Roßauer Lände, Friedensbrücke, Spittelau, Heiligenstadt,
    ]
  - name: U6
    mode: metro
    colour: "#9d6830"
    headwayMinutes: 4
    termini: [Siebenhirten, Floridsdorf]
    stops: [
      Längenfeldgasse, Gumpendorfer Straße, Westbahnhof, Burggasse-Stadthalle, Thaliastraße,
      Josefstädter Straße, Alser Straße, Michelbeuern-AKH, Währinger Straße-Volksoper,
      Nußdorfer Straße, Spittelau,
    ]
  - name: "1"
    mode: tram
    colour: "#c00808"
    headwayMinutes: 7
    termini: [Prater Hauptallee, Stefan-Fadinger-Platz]
    stops: [
      Prater Hauptallee, Wittelsbachstraße, Löwengasse, Hetzgasse, Radetzkyplatz,
      Hintere Zollamtsstraße, Julius-Raab-Platz, Schwedenplatz, Salztorbrücke, Schottenring, Börse,
      Schottentor, "Rathausplatz, Burgtheater", "Parlament, U Volkstheater", Burgring,
      "Oper, Karlsplatz",
    ]
  - name: "2"
    mode: tram
    colour: "#c00808"
    headwayMinutes: 7
    termini: [Dornbach, Friedrich-Engels-Platz]
    stops: [
      Rathaus, "Parlament, U Volkstheater", Burgring, "Oper, Karlsplatz", Schwarzenbergplatz,
      Weihburggasse, Stubentor, Julius-Raab-Platz, Schwedenplatz, Gredlerstraße, Karmeliterplatz,
    ]
  - name: D
    mode: tram
    colour: "#c00808"
    headwayMinutes: 7
    termini: [Absberggasse, "Nußdorf, Beethovengang"]
    stops: [
      Hauptbahnhof Ost, Quartier Belvedere, Schloss Belvedere, Plößlgasse, Gußhausstraße,
      Schwarzenbergplatz, "Oper, Karlsplatz", Burgring, "Parlament, U Volkstheater",
      "Rathausplatz, Burgtheater", Schottentor, Börse, Schlickgasse, Bauernfeldplatz, Seegasse,
      Franz-Josefs-Bahnhof, Althanstraße, Augasse, Liechtenwerder Platz, Spittelau, Rampengasse,
      Gunoldstraße, "Heiligenstadt, 12.-Februar-Platz", Halteraugasse, Grinzinger Straße,
      Sickenberggasse, Nußdorf, "Nußdorf, Beethovengang",
    ]
  - name: "38"
    mode: tram
    colour: "#c00808"
    headwayMinutes: 6
    stops: [
      Schottentor, Schwarzspanierstraße, Spitalgasse, Alserbachstraße, Canisiusgasse,
      Nußdorfer Straße, Glatzgasse, Hardtgasse, Gatterburggasse, Silbergasse, Oberdöbling,
      Sieveringer Straße, Paradisgasse, An den langen Lüssen, Grinzing,
    ]
  - name: "71"
    mode: tram
    colour: "#c00808"
    headwayMinutes: 7
    termini: [Schottenring, "Kaiserebersdorf, Zinnergasse"]
    stops: [
      "Oper, Karlsplatz", Schwarzenbergplatz, Am Heumarkt, Unteres Belvedere, Rennweg, Kleistgasse,
      Oberzellergasse, St. Marx, Litfaßstraße, Molitorgasse, Zippererstraße, Hauffgasse, Enkplatz,
      Braunhubergasse, Simmering, Fickeysstraße, Weißenböckstraße, Zentralfriedhof 1.Tor,
      Zentralfriedhof 2.Tor,
    ]
  - name: "38A"
    mode: bus
    colour: "#0a295d"
    headwayMinutes: 10
    rideMinutes: 26
    isApproximate: true
    stops: [Heiligenstadt, Grinzing, Cobenzl, Kahlenberg]
  - name: Railjet
    mode: train
    colour: "#ab0020"
    headwayMinutes: 30
    termini: [Wien Hauptbahnhof, Flughafen Wien]
    rideMinutes: 15
    hasSeparateFare: true
    stops: ["Südtiroler Platz-Hauptbahnhof", Flughafen Wien]
stations:
  Alserbachstraße: [48.2258, 16.3552]
  Alser Straße: [48.2168, 16.3418]
  Alte Donau: [48.2383, 16.4248]
  Althanstraße: [48.2288, 16.3597]
  Am Heumarkt: [48.1984, 16.3772]
  An den langen Lüssen: [48.2526, 16.3418]
  Augasse: [48.2299, 16.3574]
  Bauernfeldplatz: [48.2207, 16.3609]
  Börse: [48.2154, 16.3656]
  Braunhubergasse: [48.1719, 16.4186]
  Burggasse-Stadthalle: [48.2033, 16.3372]
  Burgring: [48.2040, 16.3635]
  Canisiusgasse: [48.2280, 16.3549]
  Cobenzl: [48.2655, 16.3215]
  Donauinsel: [48.2292, 16.4114]
  Enkplatz: [48.1743, 16.4162]
  Erdberg: [48.1914, 16.4141]
  Fickeysstraße: [48.1668, 16.4239]
  Flughafen Wien: [48.1209, 16.5631]
  Franz-Josefs-Bahnhof: [48.2258, 16.3608]
  Friedensbrücke: [48.2278, 16.3640]
  Gasometer: [48.1849, 16.4173]
  Gatterburggasse: [48.2391, 16.3493]
  Glatzgasse: [48.2331, 16.3533]
  Gredlerstraße: [48.2139, 16.3795]
  Grinzing: [48.2549, 16.3419]
  Grinzinger Straße: [48.2546, 16.3654]
  Gumpendorfer Straße: [48.1907, 16.3375]
  Gunoldstraße: [48.2445, 16.3617]
  Gußhausstraße: [48.1983, 16.3751]
  Halteraugasse: [48.2519, 16.3639]
  Hardtgasse: [48.2369, 16.3490]
  Hauffgasse: [48.1778, 16.4126]
  Hauptbahnhof Ost: [48.1850, 16.3808]
  Heiligenstadt: [48.2481, 16.3655]
  "Heiligenstadt, 12.-Februar-Platz": [48.2488, 16.3627]
  Herrengasse: [48.2093, 16.3651]
  Hetzgasse: [48.2083, 16.3931]
  Hietzing: [48.1876, 16.3046]
  Hintere Zollamtsstraße: [48.2112, 16.3873]
  Josefstädter Straße: [48.2115, 16.3392]
  Julius-Raab-Platz: [48.2112, 16.3831]
  Kahlenberg: [48.2760, 16.3335]
  Kaisermühlen - VIC: [48.2329, 16.4165]
  Kardinal-Nagl-Platz: [48.1976, 16.3999]
  Karlsplatz: [48.2010, 16.3693]
  Karmeliterplatz: [48.2156, 16.3804]
  Kettenbrückengasse: [48.1966, 16.3581]
  Kleistgasse: [48.1936, 16.3905]
  Krieau: [48.2147, 16.4137]
  Landstraße: [48.2063, 16.3853]
  Längenfeldgasse: [48.1849, 16.3350]
  Liechtenwerder Platz: [48.2327, 16.3565]
  Litfaßstraße: [48.1833, 16.4062]
  Löwengasse: [48.2058, 16.3956]
  Margaretengürtel: [48.1885, 16.3430]
  Meidling Hauptstraße: [48.1836, 16.3279]
  Messe-Prater: [48.2178, 16.4049]
  Michelbeuern-AKH: [48.2213, 16.3440]
  Molitorgasse: [48.1818, 16.4079]
  Museumsquartier: [48.2027, 16.3612]
  Nestroyplatz: [48.2153, 16.3855]
  Neubaugasse: [48.1995, 16.3526]
  Nußdorf: [48.2600, 16.3673]
  "Nußdorf, Beethovengang": [48.2598, 16.3625]
  Nußdorfer Straße: [48.2313, 16.3525]
  Oberdöbling: [48.2450, 16.3441]
  Oberzellergasse: [48.1916, 16.3954]
  "Oper, Karlsplatz": [48.2024, 16.3692]
  Paradisgasse: [48.2492, 16.3418]
  "Parlament, U Volkstheater": [48.2066, 16.3601]
  Pilgramgasse: [48.1921, 16.3542]
  Plößlgasse: [48.1944, 16.3772]
  Prater Hauptallee: [48.2087, 16.4053]
  Praterstern: [48.2191, 16.3934]
  Quartier Belvedere: [48.1877, 16.3814]
  Radetzkyplatz: [48.2105, 16.3905]
  Rampengasse: [48.2409, 16.3606]
  Rathaus: [48.2102, 16.3553]
  "Rathausplatz, Burgtheater": [48.2106, 16.3606]
  Rennweg: [48.1946, 16.3862]
  Rochusgasse: [48.2021, 16.3923]
  Roßauer Lände: [48.2223, 16.3676]
  Salztorbrücke: [48.2138, 16.3741]
  Schlachthausgasse: [48.1945, 16.4066]
  Schlickgasse: [48.2188, 16.3643]
  Schloss Belvedere: [48.1918, 16.3793]
  Schönbrunn: [48.1860, 16.3189]
  Schottenring: [48.2170, 16.3722]
  Schottentor: [48.2151, 16.3630]
  Schwarzenbergplatz: [48.2018, 16.3751]
  Schwarzspanierstraße: [48.2171, 16.3594]
  Schwedenplatz: [48.2118, 16.3781]
  Seegasse: [48.2230, 16.3614]
  Sickenberggasse: [48.2579, 16.3670]
  Sieveringer Straße: [48.2466, 16.3424]
  Silbergasse: [48.2429, 16.3481]
  Simmering: [48.1701, 16.4204]
  Spitalgasse: [48.2221, 16.3535]
  Spittelau: [48.2352, 16.3583]
  Stadtpark: [48.2029, 16.3797]
  Stephansplatz: [48.2082, 16.3718]
  St. Marx: [48.1883, 16.4004]
  Stubentor: [48.2069, 16.3792]
  "Südtiroler Platz-Hauptbahnhof": [48.1871, 16.3734]
  Taborstraße: [48.2192, 16.3813]
  Taubstummengasse: [48.1937, 16.3704]
  Thaliastraße: [48.2078, 16.3380]
  Unteres Belvedere: [48.1968, 16.3810]
  Volkstheater: [48.2054, 16.3585]
  Vorgartenstraße: [48.2236, 16.4011]
  Währinger Straße-Volksoper: [48.2256, 16.3495]
  Weihburggasse: [48.2043, 16.3777]
  Weißenböckstraße: [48.1622, 16.4286]
  Westbahnhof: [48.1963, 16.3388]
  Wittelsbachstraße: [48.2061, 16.3992]
  Zentralfriedhof 1.Tor: [48.1589, 16.4336]
  Zentralfriedhof 2.Tor: [48.1545, 16.4418]
  Zieglergasse: [48.1971, 16.3463]
  Zippererstraße: [48.1793, 16.4107]
