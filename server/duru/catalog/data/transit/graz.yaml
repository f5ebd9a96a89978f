cityId: graz
ticket: {price: 3.20, currency: EUR, year: 2025}
mainStation: {name: Graz Hauptbahnhof, lat: 47.0718, lng: 15.4186}
airports:
  Graz: Flughafen Graz-Feldkirchen
lines:
  - name: "1"
    mode: tram
    colour: "#00b8ea"
    headwayMinutes: 10
    termini: [Mariatrost, Eggenberg/UKH]
    stops: [
      Mariatrost, Tannhof, Teichhof, Waldhof, Wagnesweg, Rettenbach, Sankt Johann, Kroisbach,
      Mariagrün, Schönbrunngasse, Hilmteich/Botanischer Garten, Lenaugasse, Tegetthoffplatz,
      Reiterkaserne, Merangasse, Lichtenfelsgasse/Kunstuniversität, Maiffredygasse,
      Kaiser-Josef-Platz/Oper, Jakominiplatz, Hauptplatz/Congress, Südtiroler Platz/Kunsthaus,
      Roseggerhaus, Esperantoplatz/Arbeiterkammer, Hauptbahnhof, Köflacher Gasse/PVA,
      Daungasse/Hauptbahnhof / Asperngasse, Georgigasse, Vinzenzgasse,
      Auster Sport- und Wellnessbad, Schloss Eggenberg, Alt-Eggenberg,
    ]
  - name: "4"
    mode: tram
    colour: "#deaa2e"
    headwayMinutes: 8
    termini: [Liebenau Murpark, Reininghaus]
    stops: [
      Finanzamt, Jakominiplatz, Hauptplatz/Congress, Südtiroler Platz/Kunsthaus, Roseggerhaus,
      Esperantoplatz/Arbeiterkammer, Hauptbahnhof, Köflacher Gasse/PVA,
    ]
  - name: "5"
    mode: tram
    colour: "#025191"
    headwayMinutes: 6
    termini: [Andritz, Puntigam Bahnhof]
    stops: [
      Lange Gasse, Keplerbrücke, Schloßbergbahn, Schloßbergplatz/Murinsel, Hauptplatz/Congress,
      Jakominiplatz, Finanzamt,
    ]
  - name: "7"
    mode: tram
    colour: "#e42714"
    headwayMinutes: 5
    termini: [Wetzelsdorf, LKH Med Uni/Klinikum Nord]
    stops: [
      Köflacher Gasse/PVA, Hauptbahnhof, Esperantoplatz/Arbeiterkammer, Roseggerhaus,
      Südtiroler Platz/Kunsthaus, Hauptplatz/Congress, Jakominiplatz, Kaiser-Josef-Platz/Oper,
      Maiffredygasse, Lichtenfelsgasse/Kunstuniversität,
    ]
  - name: S5
    mode: train
    colour: "#92278f"
    headwayMinutes: 30
    termini: [Graz Hbf, Spielfeld-Straß]
    rideMinutes: 12
    isApproximate: true
    stops: [Hauptbahnhof, Don Bosco, Puntigam, Flughafen Graz-Feldkirchen]
stations:
  Alt-Eggenberg: [47.0775, 15.3936]
  Auster Sport- und Wellnessbad: [47.0731, 15.4015]
  Daungasse/Hauptbahnhof / Asperngasse: [47.0727, 15.4127]
  Don Bosco: [47.0580, 15.4190]
  Esperantoplatz/Arbeiterkammer: [47.0713, 15.4243]
  Finanzamt: [47.0631, 15.4433]
  Flughafen Graz-Feldkirchen: [46.9976, 15.4496]
  Georgigasse: [47.0730, 15.4082]
  Hauptbahnhof: [47.0718, 15.4186]
  Hauptplatz/Congress: [47.0712, 15.4383]
  Hilmteich/Botanischer Garten: [47.0834, 15.4599]
  Jakominiplatz: [47.0673, 15.4422]
  Kaiser-Josef-Platz/Oper: [47.0686, 15.4460]
  Keplerbrücke: [47.0774, 15.4345]
  Köflacher Gasse/PVA: [47.0706, 15.4139]
  Kroisbach: [47.0937, 15.4652]
  Lange Gasse: [47.0805, 15.4331]
  Lenaugasse: [47.0792, 15.4580]
  Lichtenfelsgasse/Kunstuniversität: [47.0721, 15.4507]
  Maiffredygasse: [47.0709, 15.4480]
  Mariagrün: [47.0896, 15.4604]
  Mariatrost: [47.1047, 15.4892]
  Merangasse: [47.0736, 15.4544]
  Puntigam: [47.0308, 15.4293]
  Reiterkaserne: [47.0752, 15.4583]
  Rettenbach: [47.0982, 15.4739]
  Roseggerhaus: [47.0711, 15.4281]
  Sankt Johann: [47.0965, 15.4695]
  Schloßbergbahn: [47.0744, 15.4351]
  Schloßbergplatz/Murinsel: [47.0727, 15.4363]
  Schloss Eggenberg: [47.0752, 15.3967]
  Schönbrunngasse: [47.0867, 15.4606]
  Südtiroler Platz/Kunsthaus: [47.0709, 15.4339]
  Tannhof: [47.1030, 15.4875]
  Tegetthoffplatz: [47.0767, 15.4579]
  Teichhof: [47.1014, 15.4841]
  Vinzenzgasse: [47.0730, 15.4047]
  Wagnesweg: [47.0990, 15.4762]
  Waldhof: [47.0997, 15.4787]
