cityId: prague
ticket: {price: 39, currency: CZK, year: 2026}
mainStation: {name: Praha hlavní nádraží, lat: 50.0835, lng: 14.4341}
airports:
  Václav Havel: Terminál 1
lines:
  - name: A
    mode: metro
    colour: "#00a562"
    headwayMinutes: 4
    termini: [Nemocnice Motol, Depo Hostivař]
    stops: [
      Nádraží Veleslavín, Bořislavka, Dejvická, Hradčanská, Malostranská, Staroměstská, Můstek,
      Muzeum, Náměstí Míru, Jiřího z Poděbrad, Flora, Želivského,
    ]
  - name: B
    mode: metro
    colour: "#fcc400"
    headwayMinutes: 4
    termini: [Černý Most, Zličín]
    stops: [
      Křižíkova, Florenc, Náměstí Republiky, Můstek, Národní třída, Karlovo náměstí, Anděl,
      Smíchovské nádraží,
    ]
  - name: C
    mode: metro
    colour: "#cf003d"
    headwayMinutes: 4
    termini: [Letňany, Háje]
    stops: [Nádraží Holešovice, Vltavská, Florenc, Hlavní nádraží, Muzeum, I. P. Pavlova, Vyšehrad]
  - name: "22"
    mode: tram
    colour: "#7a0603"
    headwayMinutes: 5
    termini: [Bílá Hora, Nádraží Hostivař]
    stops: [
      Pohořelec, Brusnice, Pražský hrad, Královský letohrádek, Malostranská, Malostranské náměstí,
      Pražské Jezulátko, Tyršův dům, Újezd, Národní divadlo, Národní třída, Novoměstská radnice,
      Karlovo náměstí, Štěpánská, I. P. Pavlova, Náměstí Míru,
    ]
  - name: "17"
    mode: tram
    colour: "#7a0603"
    headwayMinutes: 5
    termini: [Sídliště Modřany, Vozovna Kobylisy]
    isApproximate: true
    stops: [
      Výtoň, Palackého náměstí, Jiráskovo náměstí, Národní divadlo, Karlovy lázně, Staroměstská,
      Právnická fakulta, Čechův most, Nábřeží Kapitána Jaroše, Strossmayerovo náměstí,
      Veletržní palác, Výstaviště, Nádraží Holešovice,
    ]
  - name: "9"
    mode: tram
    colour: "#7a0603"
    headwayMinutes: 5
    termini: [Sídliště Řepy, Spojovací]
    stops: [
      Anděl, Arbesovo náměstí, Švandovo divadlo, Újezd, Národní divadlo, Národní třída, Lazarská,
      Vodičkova, Václavské náměstí, Jindřišská, Hlavní nádraží, Viktoria Žižkov, Lipanská,
    ]
  - name: "59"
    mode: bus
    colour: "#80166f"
    headwayMinutes: 5
    termini: [Nádraží Veleslavín, Letiště]
    rideMinutes: 15
    isApproximate: true
    stops: [Nádraží Veleslavín, Divoká Šárka, Terminál 3, Terminál 1]
  - name: "112"
    mode: bus
    colour: "#007da8"
    headwayMinutes: 8
    rideMinutes: 11
    isApproximate: true
    stops: [Nádraží Holešovice, Trojská, Zoo Praha - Troja]
  - name: S7
    mode: train
    colour: "#003d79"
    headwayMinutes: 30
    termini: [Praha hl.n., Beroun]
    rideMinutes: 41
    hasSeparateFare: true
    isApproximate: true
    stops: [Hlavní nádraží, Smíchovské nádraží, Černošice, Řevnice, Karlštejn]
stations:
  Anděl: [50.0701, 14.4039]
  Arbesovo náměstí: [50.0763, 14.4048]
  Bořislavka: [50.0984, 14.3629]
  Brusnice: [50.0931, 14.3922]
  Čechův most: [50.0941, 14.4173]
  Černošice: [49.9591, 14.3225]
  Dejvická: [50.1005, 14.3932]
  Divoká Šárka: [50.0925, 14.3242]
  Flora: [50.0781, 14.4614]
  Florenc: [50.0903, 14.4384]
  Hlavní nádraží: [50.0835, 14.4341]
  Hradčanská: [50.0974, 14.4032]
  I. P. Pavlova: [50.0743, 14.4303]
  Jindřišská: [50.0852, 14.4305]
  Jiráskovo náměstí: [50.0760, 14.4139]
  Jiřího z Poděbrad: [50.0777, 14.4507]
  Karlovo náměstí: [50.0746, 14.4169]
  Karlovy lázně: [50.0847, 14.4136]
  Karlštejn: [49.9320, 14.1752]
  Královský letohrádek: [50.0942, 14.4048]
  Křižíkova: [50.0928, 14.4515]
  Lazarská: [50.0794, 14.4201]
  Lipanská: [50.0840, 14.4534]
  Malostranská: [50.0915, 14.4093]
  Malostranské náměstí: [50.0880, 14.4044]
  Můstek: [50.0835, 14.4239]
  Muzeum: [50.0799, 14.4314]
  Nábřeží Kapitána Jaroše: [50.0963, 14.4313]
  Nádraží Holešovice: [50.1090, 14.4401]
  Nádraží Veleslavín: [50.0959, 14.3485]
  Náměstí Míru: [50.0753, 14.4391]
  Náměstí Republiky: [50.0888, 14.4306]
  Národní divadlo: [50.0808, 14.4140]
  Národní třída: [50.0799, 14.4203]
  Novoměstská radnice: [50.0775, 14.4195]
  Palackého náměstí: [50.0727, 14.4145]
  Pohořelec: [50.0878, 14.3882]
  Právnická fakulta: [50.0915, 14.4177]
  Pražské Jezulátko: [50.0857, 14.4042]
  Pražský hrad: [50.0933, 14.3982]
  Řevnice: [49.9166, 14.2389]
  Smíchovské nádraží: [50.0612, 14.4091]
  Staroměstská: [50.0882, 14.4177]
  Štěpánská: [50.0756, 14.4234]
  Strossmayerovo náměstí: [50.0989, 14.4332]
  Švandovo divadlo: [50.0784, 14.4043]
  Terminál 1: [50.1075, 14.2686]
  Terminál 3: [50.0991, 14.2887]
  Trojská: [50.1168, 14.4327]
  Tyršův dům: [50.0842, 14.4045]
  Újezd: [50.0812, 14.4048]
  Václavské náměstí: [50.0818, 14.4255]
  Veletržní palác: [50.1017, 14.4331]
  Viktoria Žižkov: [50.0849, 14.4442]
  Vltavská: [50.1002, 14.4385]
  Vodičkova: [50.0799, 14.4231]
  Vyšehrad: [50.0632, 14.4305]
  Výstaviště: [50.1044, 14.4317]
  Výtoň: [50.0677, 14.4154]
  Želivského: [50.0782, 14.4757]
  Zoo Praha - Troja: [50.1166, 14.4116]
