cityId: berlin
ticket: {price: 4.00, currency: EUR, year: 2026}
mainStation: {name: Berlin Hauptbahnhof, lat: 52.5254, lng: 13.3698}
airports:
  Brandenburg: Flughafen BER
separateFareStations: [Flughafen BER]
lines:
  - name: U1
    mode: metro
    colour: "#55f200"
    headwayMinutes: 5
    stops: [
      Uhlandstraße, Kurfürstendamm, Wittenbergplatz, Nollendorfplatz, Kurfürstenstraße,
      Gleisdreieck, Möckernbrücke, Hallesches Tor, Prinzenstraße, Kottbusser Tor,
      Görlitzer Bahnhof, Schlesisches Tor, Warschauer Straße,
    ]
  - name: U2
    mode: metro
    colour: "#e75313"
    headwayMinutes: 5
    termini: [Pankow, Ruhleben]
    stops: [
      Eberswalder Straße, Senefelderplatz, Rosa-Luxemburg-Platz, Alexanderplatz, Klosterstraße,
      Märkisches Museum, Spittelmarkt, Hausvogteiplatz, Stadtmitte, Anton-Wilhelm-Amo-Straße,
      Potsdamer Platz, Mendelssohn-Bartholdy-Park, Gleisdreieck, Bülowstraße, Nollendorfplatz,
      Wittenbergplatz, Zoologischer Garten, Ernst-Reuter-Platz, Deutsche Oper, Bismarckstraße,
      Sophie-Charlotte-Platz,
    ]
  - name: U5
    mode: metro
    colour: "#805233"
    headwayMinutes: 5
    termini: [Hauptbahnhof, Hönow]
    stops: [
      Hauptbahnhof, Bundestag, Brandenburger Tor, Unter den Linden, Museumsinsel, Rotes Rathaus,
      Alexanderplatz, Schillingstraße, Strausberger Platz, Weberwiese, Frankfurter Tor,
    ]
  - name: U6
    mode: metro
    colour: "#6d61f2"
    headwayMinutes: 5
    termini: [Kurt-Schumacher-Platz, Alt-Mariendorf]
    stops: [
      Naturkundemuseum, Oranienburger Tor, Friedrichstraße, Unter den Linden, Stadtmitte,
      Kochstraße/Checkpoint Charlie, Hallesches Tor, Mehringdamm, Platz der Luftbrücke,
      Paradestraße, Tempelhof,
    ]
  - name: U7
    mode: metro
    colour: "#33ccff"
    headwayMinutes: 5
    termini: [Spandau, Rudow]
    stops: [
      Richard-Wagner-Platz, Bismarckstraße, Wilmersdorfer Straße, Adenauerplatz, Konstanzer Straße,
      Fehrbelliner Platz, Blissestraße, Berliner Straße, Bayerischer Platz, Eisenacher Straße,
      Kleistpark, Yorckstraße, Möckernbrücke, Mehringdamm, Gneisenaustraße, Südstern, Hermannplatz,
    ]
  - name: U8
    mode: metro
    colour: "#005b98"
    headwayMinutes: 5
    termini: [Wittenau, Hermannstraße]
    stops: [
      Bernauer Straße, Rosenthaler Platz, Weinmeisterstraße, Alexanderplatz, Jannowitzbrücke,
      Heinrich-Heine-Straße, Moritzplatz, Kottbusser Tor, Schönleinstraße, Hermannplatz,
      Boddinstraße,
    ]
  - name: S1
    mode: train
    colour: "#da6ba3"
    headwayMinutes: 5
    termini: [Oranienburg, Wannsee]
    stops: [
      Gesundbrunnen, Humboldthain, Nordbahnhof, Oranienburger Straße, Friedrichstraße,
      Brandenburger Tor, Potsdamer Platz, Anhalter Bahnhof, Yorckstraße,
    ]
  - name: S3 / S5 / S7
    mode: train
    colour: "#eb7405"
    headwayMinutes: 4
    termini: [Erkner / Strausberg / Ahrensfelde, Westkreuz / Spandau / Potsdam]
    stops: [
      Ostkreuz, Warschauer Straße, Ostbahnhof, Jannowitzbrücke, Alexanderplatz, Hackescher Markt,
      Friedrichstraße, Hauptbahnhof, Bellevue, Tiergarten, Zoologischer Garten, Savignyplatz,
      Charlottenburg, Westkreuz,
    ]
  - name: S9
    mode: train
    colour: "#992746"
    headwayMinutes: 20
    termini: [Flughafen BER, Spandau]
    stops: [
      Flughafen BER, Waßmannsdorf, Schönefeld, Grünbergallee, Altglienicke, Adlershof,
      Johannisthal, Schöneweide, Baumschulenweg, Plänterwald, Treptower Park, Warschauer Straße,
      Ostbahnhof, Jannowitzbrücke, Alexanderplatz, Hackescher Markt, Friedrichstraße, Hauptbahnhof,
      Bellevue, Tiergarten, Zoologischer Garten,
    ]
  - name: FEX
    mode: train
    colour: "#e2001a"
    headwayMinutes: 15
    rideMinutes: 23
    isApproximate: true
    stops: [Hauptbahnhof, Potsdamer Platz, Südkreuz, Flughafen BER]
  - name: M45
    mode: bus
    colour: "#95276e"
    headwayMinutes: 10
    termini: [Zoologischer Garten, Spandau]
    rideMinutes: 14
    isApproximate: true
    stops: [Zoologischer Garten, Ernst-Reuter-Platz, Richard-Wagner-Platz, Schloss Charlottenburg]
stations:
  Adenauerplatz: [52.5001, 13.3073]
  Adlershof: [52.4349, 13.5414]
  Alexanderplatz: [52.5215, 13.4128]
  Altglienicke: [52.4071, 13.5584]
  Anhalter Bahnhof: [52.5035, 13.3814]
  Anton-Wilhelm-Amo-Straße: [52.5118, 13.3852]
  Baumschulenweg: [52.4675, 13.4898]
  Bayerischer Platz: [52.4889, 13.3408]
  Bellevue: [52.5200, 13.3480]
  Berliner Straße: [52.4874, 13.3310]
  Bernauer Straße: [52.5374, 13.3966]
  Bismarckstraße: [52.5116, 13.3052]
  Blissestraße: [52.4864, 13.3213]
  Boddinstraße: [52.4800, 13.4253]
  Brandenburger Tor: [52.5165, 13.3816]
  Bülowstraße: [52.4976, 13.3631]
  Bundestag: [52.5202, 13.3729]
  Charlottenburg: [52.5050, 13.3045]
  Deutsche Oper: [52.5119, 13.3109]
  Eberswalder Straße: [52.5415, 13.4122]
  Eisenacher Straße: [52.4896, 13.3503]
  Ernst-Reuter-Platz: [52.5117, 13.3222]
  Fehrbelliner Platz: [52.4904, 13.3147]
  Flughafen BER: [52.3645, 13.5092]
  Frankfurter Tor: [52.5158, 13.4540]
  Friedrichstraße: [52.5204, 13.3873]
  Gesundbrunnen: [52.5490, 13.3893]
  Gleisdreieck: [52.4995, 13.3741]
  Gneisenaustraße: [52.4913, 13.3957]
  Görlitzer Bahnhof: [52.4993, 13.4280]
  Grünbergallee: [52.3993, 13.5419]
  Hackescher Markt: [52.5227, 13.4023]
  Hallesches Tor: [52.4984, 13.3911]
  Hauptbahnhof: [52.5254, 13.3698]
  Hausvogteiplatz: [52.5133, 13.3956]
  Heinrich-Heine-Straße: [52.5105, 13.4160]
  Hermannplatz: [52.4863, 13.4244]
  Humboldthain: [52.5450, 13.3795]
  Jannowitzbrücke: [52.5149, 13.4188]
  Johannisthal: [52.4469, 13.5238]
  Kleistpark: [52.4904, 13.3603]
  Klosterstraße: [52.5172, 13.4124]
  Kochstraße/Checkpoint Charlie: [52.5060, 13.3906]
  Konstanzer Straße: [52.4945, 13.3091]
  Kottbusser Tor: [52.4990, 13.4182]
  Kurfürstendamm: [52.5038, 13.3315]
  Kurfürstenstraße: [52.5001, 13.3616]
  Märkisches Museum: [52.5123, 13.4102]
  Mehringdamm: [52.4943, 13.3888]
  Mendelssohn-Bartholdy-Park: [52.5037, 13.3749]
  Möckernbrücke: [52.4989, 13.3830]
  Moritzplatz: [52.5036, 13.4107]
  Museumsinsel: [52.5173, 13.3988]
  Naturkundemuseum: [52.5310, 13.3825]
  Nollendorfplatz: [52.4997, 13.3545]
  Nordbahnhof: [52.5324, 13.3876]
  Oranienburger Straße: [52.5253, 13.3931]
  Oranienburger Tor: [52.5256, 13.3874]
  Ostbahnhof: [52.5107, 13.4352]
  Ostkreuz: [52.5032, 13.4691]
  Paradestraße: [52.4781, 13.3863]
  Plänterwald: [52.4785, 13.4733]
  Platz der Luftbrücke: [52.4860, 13.3859]
  Potsdamer Platz: [52.5094, 13.3772]
  Prinzenstraße: [52.4984, 13.4057]
  Richard-Wagner-Platz: [52.5171, 13.3066]
  Rosa-Luxemburg-Platz: [52.5277, 13.4105]
  Rosenthaler Platz: [52.5302, 13.4009]
  Rotes Rathaus: [52.5188, 13.4080]
  Savignyplatz: [52.5052, 13.3190]
  Schillingstraße: [52.5208, 13.4209]
  Schlesisches Tor: [52.5009, 13.4415]
  Schloss Charlottenburg: [52.5193, 13.2958]
  Schönefeld: [52.3909, 13.5131]
  Schöneweide: [52.4550, 13.5096]
  Schönleinstraße: [52.4932, 13.4220]
  Senefelderplatz: [52.5324, 13.4127]
  Sophie-Charlotte-Platz: [52.5109, 13.2960]
  Spittelmarkt: [52.5113, 13.4039]
  Stadtmitte: [52.5112, 13.3901]
  Strausberger Platz: [52.5181, 13.4315]
  Südkreuz: [52.4760, 13.3652]
  Südstern: [52.4893, 13.4077]
  Tempelhof: [52.4704, 13.3849]
  Tiergarten: [52.5142, 13.3364]
  Treptower Park: [52.4938, 13.4618]
  Uhlandstraße: [52.5028, 13.3267]
  Unter den Linden: [52.5168, 13.3890]
  Warschauer Straße: [52.5057, 13.4499]
  Waßmannsdorf: [52.3683, 13.4634]
  Weberwiese: [52.5167, 13.4447]
  Weinmeisterstraße: [52.5255, 13.4050]
  Westkreuz: [52.5008, 13.2840]
  Wilmersdorfer Straße: [52.5067, 13.3066]
  Wittenbergplatz: [52.5018, 13.3430]
  Yorckstraße: [52.4923, 13.3702]
  Zoologischer Garten: [52.5066, 13.3326]
