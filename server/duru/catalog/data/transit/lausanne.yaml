cityId: lausanne
ticket: {price: 3.90, currency: CHF, year: 2025}
mainStation: {name: Lausanne, lat: 46.5175, lng: 6.6296}
lines:
  - name: m2
    mode: metro
    colour: "#e2007a"
    headwayMinutes: 3
    termini: [Ouchy-Olympique, Croisettes]
    stops: [
      Ouchy-Olympique, Jordils, Délices, Grancy, Lausanne-Gare, Lausanne-Flon,
      Riponne - Maurice Béjart, Bessières, Ours, CHUV, Sallaz, Fourmi, Vennes,
    ]
  - name: m1
    mode: metro
    colour: "#e2007a"
    headwayMinutes: 6
    termini: [Lausanne-Flon, "Renens-Gare / Renens VD, gare"]
    stops: [
      Lausanne-Flon, Vigie, Montelly, Provence, Malley, Bourdonnette, UNIL-Chamberonne,
      UNIL-Mouline, UNIL-Sorge, EPFL,
    ]
  - name: "2"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 10
    termini: [Maladière-Lac, Désert]
    rideMinutes: 24
    isApproximate: true
    stops: [Maladière-Lac, Bellerive, Ouchy-Olympique, St-François, Beaulieu]
  - name: RER Vaud
    mode: train
    colour: "#e2001a"
    headwayMinutes: 30
    termini: [Lausanne, Vevey]
    rideMinutes: 16
    hasSeparateFare: true
    isApproximate: true
    stops: [Lausanne-Gare, Pully, Lutry, Villette VD, Cully, Epesses, Rivaz]
stations:
  Beaulieu: [46.5273, 6.6264]
  Bellerive: [46.5116, 6.6173]
  Bessières: [46.5208, 6.6370]
  Bourdonnette: [46.5233, 6.5902]
  CHUV: [46.5265, 6.6415]
  Cully: [46.4898, 6.7291]
  Délices: [46.5122, 6.6281]
  Epesses: [46.4893, 6.7452]
  EPFL: [46.5222, 6.5662]
  Fourmi: [46.5389, 6.6511]
  Grancy: [46.5149, 6.6289]
  Jordils: [46.5099, 6.6274]
  Lausanne-Flon: [46.5204, 6.6301]
  Lausanne-Gare: [46.5175, 6.6296]
  Lutry: [46.5048, 6.6870]
  Maladière-Lac: [46.5162, 6.6054]
  Malley: [46.5242, 6.6031]
  Montelly: [46.5219, 6.6133]
  Ouchy-Olympique: [46.5073, 6.6266]
  Ours: [46.5212, 6.6407]
  Provence: [46.5232, 6.6086]
  Pully: [46.5109, 6.6595]
  Riponne - Maurice Béjart: [46.5229, 6.6326]
  Rivaz: [46.4742, 6.7846]
  Sallaz: [46.5329, 6.6462]
  St-François: [46.5194, 6.6335]
  UNIL-Chamberonne: [46.5242, 6.5848]
  UNIL-Mouline: [46.5250, 6.5792]
  UNIL-Sorge: [46.5222, 6.5732]
  Vennes: [46.5412, 6.6576]
  Vigie: [46.5216, 6.6240]
  Villette VD: [46.4953, 6.7073]
