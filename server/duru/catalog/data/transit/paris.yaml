cityId: paris
ticket: {price: 2.55, currency: EUR, year: 2026}
mainStation: {name: Gare de Lyon, lat: 48.8447, lng: 2.3736}
otherStations:
  - name: Gare du Nord
    lat: 48.8799
    lng: 2.3568
    dayTrainCityIds: [
      london, lille, brussels, antwerp, rotterdam, amsterdam, liege, aachen, cologne, dusseldorf,
      essen, chantilly, auvers-sur-oise,
    ]
    nightTrainCityIds: [berlin]
  - name: Gare de l'Est
    lat: 48.8764
    lng: 2.3582
    dayTrainCityIds: [
      strasbourg, colmar, reims, epernay, nancy, metz, luxembourg, provins, troyes, frankfurt,
      heidelberg, stuttgart, ulm, augsburg, munich, berlin,
    ]
  - name: Gare Montparnasse
    lat: 48.841
    lng: 2.3203
    dayTrainCityIds: [
      versailles, chartres, tours, angers, nantes, rennes, mont-saint-michel, saint-malo, vannes,
      quimper, la-rochelle, bordeaux, toulouse, lourdes, bayonne, biarritz,
    ]
  - name: Gare Saint-Lazare
    lat: 48.8763
    lng: 2.3254
    dayTrainCityIds: [giverny, rouen, etretat, deauville, bayeux]
  - name: Gare d'Austerlitz
    lat: 48.8424
    lng: 2.365
    dayTrainCityIds: [blois, amboise, rocamadour, sarlat]
    nightTrainCityIds: [cannes, nice, toulouse, lourdes]
airports:
  Charles de Gaulle: Aéroport Charles de Gaulle 2 TGV
  Orly: Aéroport d'Orly
separateFareStations: [Aéroport Charles de Gaulle 1, Aéroport Charles de Gaulle 2 TGV, Aéroport d'Orly]
lines:
  - name: "1"
    mode: metro
    colour: "#ffbe00"
    headwayMinutes: 3
    stops: [
      Château de Vincennes, Bérault, Saint-Mandé, Porte de Vincennes, Nation, Reuilly - Diderot,
      Gare de Lyon, Bastille, Saint-Paul, Hôtel de Ville, Châtelet, Louvre - Rivoli,
      Palais Royal - Musée du Louvre, Tuileries, Concorde, Champs-Élysées - Clemenceau,
      Franklin D. Roosevelt, George V, Charles de Gaulle - Étoile, Argentine, Porte Maillot,
      Les Sablons, Pont de Neuilly, Esplanade de La Défense, La Défense,
    ]
  - name: "2"
    mode: metro
    colour: "#0055c8"
    headwayMinutes: 4
    termini: [Nation, Porte Dauphine]
    stops: [
      Nation, Avron, Alexandre Dumas, Philippe Auguste, Père Lachaise, Ménilmontant, Couronnes,
      Belleville, Colonel Fabien, Jaurès, Stalingrad, La Chapelle, Barbès - Rochechouart, Anvers,
      Pigalle, Blanche, Place de Clichy, Rome, Villiers, Monceau, Courcelles, Ternes,
      Charles de Gaulle - Étoile,
    ]
  - name: "3"
    mode: metro
    colour: "#6e6e00"
    headwayMinutes: 4
    termini: [Pont de Levallois - Bécon, Gallieni]
    stops: [
      Villiers, Europe, Saint-Lazare, Havre - Caumartin, Opéra, Quatre Septembre, Bourse, Sentier,
      Réaumur Sébastopol, Arts et Métiers, Temple, République, Parmentier, Rue Saint-Maur,
      Père Lachaise, Gambetta,
    ]
  - name: "4"
    mode: metro
    colour: "#a0006e"
    headwayMinutes: 3
    termini: [Porte de Clignancourt, Bagneux-Lucie Aubrac]
    stops: [
      Porte de Clignancourt, Simplon, Marcadet - Poissonniers, Château Rouge,
      Barbès - Rochechouart, Gare du Nord, Gare de l'Est, Château d'Eau, Strasbourg - Saint-Denis,
      Réaumur Sébastopol, Étienne Marcel, Les Halles, Châtelet, Cité, Saint-Michel, Odéon,
      Saint-Germain-des-Prés, Saint-Sulpice, Saint-Placide, Montparnasse-Bienvenüe, Vavin, Raspail,
      Denfert-Rochereau,
    ]
  - name: "5"
    mode: metro
    colour: "#ff7f32"
    headwayMinutes: 4
    termini: [Bobigny - Pablo Picasso, Place d'Italie]
    stops: [
      Porte de Pantin, Ourcq, Laumière, Jaurès, Stalingrad, Gare du Nord, Gare de l'Est,
      Jacques Bonsergent, République, Oberkampf, Richard Lenoir, Bréguet-Sabin, Bastille,
      Quai de la Rapée, Gare d'Austerlitz, Saint-Marcel, Campo-Formio, Place d'Italie,
    ]
  - name: "6"
    mode: metro
    colour: "#82dc73"
    headwayMinutes: 4
    termini: [Charles de Gaulle - Étoile, Nation]
    stops: [
      Charles de Gaulle - Étoile, Kléber, Boissière, Trocadéro, Passy, Bir-Hakeim, Dupleix,
      La Motte-Picquet - Grenelle, Cambronne, Sèvres-Lecourbe, Pasteur, Montparnasse-Bienvenüe,
      Edgar Quinet, Raspail, Denfert-Rochereau, Saint-Jacques, Glacière, Corvisart, Place d'Italie,
      Nationale, Chevaleret, Quai de la Gare, Bercy,
    ]
  - name: "7"
    mode: metro
    colour: "#ff82b4"
    headwayMinutes: 4
    termini: [La Courneuve, Mairie d'Ivry / Villejuif]
    stops: [
      Porte de la Villette, Corentin Cariou, Crimée, Riquet, Stalingrad, Louis Blanc,
      Château Landon, Gare de l'Est, Poissonnière, Cadet, Le Peletier,
      Chaussée d'Antin - La Fayette, Opéra, Pyramides, Palais Royal - Musée du Louvre, Pont Neuf,
      Châtelet, Pont Marie, Sully - Morland, Jussieu, Place Monge, Censier - Daubenton,
      Les Gobelins, Place d'Italie,
    ]
  - name: "8"
    mode: metro
    colour: "#d282be"
    headwayMinutes: 4
    termini: [Pointe du Lac, Balard]
    stops: [
      Bastille, Chemin Vert, Saint-Sébastien - Froissart, Filles du Calvaire, République,
      Strasbourg - Saint-Denis, Bonne Nouvelle, Grands Boulevards, Richelieu - Drouot, Opéra,
      Madeleine, Concorde, Invalides, La Tour Maubourg, École Militaire,
      La Motte-Picquet - Grenelle,
    ]
  - name: "9"
    mode: metro
    colour: "#b6bd00"
    headwayMinutes: 4
    termini: [Pont de Sèvres, Mairie de Montreuil]
    stops: [
      La Muette, Rue de la Pompe, Trocadéro, Iéna, Alma-Marceau, Franklin D. Roosevelt,
      Saint-Philippe du Roule, Miromesnil, Saint-Augustin, Havre - Caumartin,
      Chaussée d'Antin - La Fayette, Richelieu - Drouot, Grands Boulevards, Bonne Nouvelle,
      Strasbourg - Saint-Denis, République, Oberkampf, Saint-Ambroise, Voltaire, Charonne,
      Rue des Boulets, Nation,
    ]
  - name: "10"
    mode: metro
    colour: "#dc9600"
    headwayMinutes: 5
    termini: [Boulogne - Pont de Saint-Cloud, Gare d'Austerlitz]
    stops: [
      Javel - André Citroën, Charles Michels, Avenue Émile Zola, La Motte-Picquet - Grenelle,
      Ségur, Duroc, Vaneau, Sèvres-Babylone, Mabillon, Odéon, Cluny-La Sorbonne,
      Maubert - Mutualité, Cardinal Lemoine, Jussieu, Gare d'Austerlitz,
    ]
  - name: "11"
    mode: metro
    colour: "#6e491e"
    headwayMinutes: 4
    termini: [Châtelet, Rosny - Bois-Perrier]
    stops: [
      Châtelet, Hôtel de Ville, Rambuteau, Arts et Métiers, République, Goncourt, Belleville,
      Pyrénées, Jourdain,
    ]
  - name: "12"
    mode: metro
    colour: "#00643c"
    headwayMinutes: 4
    termini: [Mairie d'Aubervilliers, Mairie d'Issy]
    stops: [
      Jules Joffrin, Lamarck - Caulaincourt, Abbesses, Pigalle, Saint-Georges,
      Notre-Dame de Lorette, Trinité d'Estienne d'Orves, Saint-Lazare, Madeleine, Concorde,
      Assemblée Nationale, Solférino, Rue du Bac, Sèvres-Babylone, Rennes, Notre-Dame des Champs,
      Montparnasse-Bienvenüe, Falguière, Pasteur,
    ]
  - name: "13"
    mode: metro
    colour: "#82c8e6"
    headwayMinutes: 4
    termini: [Saint-Denis-Université, Châtillon-Montrouge]
    stops: [
      Basilique de Saint-Denis, Saint-Denis - Porte de Paris, Carrefour Pleyel,
      Mairie de Saint-Ouen, Garibaldi, Porte de Saint-Ouen, Guy Môquet, La Fourche,
      Place de Clichy, Liège, Saint-Lazare, Miromesnil, Champs-Élysées - Clemenceau, Invalides,
      Varenne, Saint-François-Xavier, Duroc, Montparnasse-Bienvenüe,
    ]
  - name: "14"
    mode: metro
    colour: "#640082"
    headwayMinutes: 3
    termini: [Saint-Denis - Pleyel, Aéroport d'Orly]
    stops: [
      Saint-Lazare, Madeleine, Pyramides, Châtelet, Gare de Lyon, Bercy, Cour Saint-Émilion,
      Bibliothèque François Mitterrand, Olympiades, Maison Blanche, Hôpital Bicêtre,
      Villejuif - Gustave Roussy, L'Haÿ-les-Roses, Chevilly-Larue, Thiais - Orly, Aéroport d'Orly,
    ]
  - name: RER A
    mode: train
    colour: "#e3051c"
    headwayMinutes: 5
    termini: [Saint-Germain-en-Laye / Cergy / Poissy, Marne-la-Vallée / Boissy]
    stops: [
      La Défense, Charles de Gaulle - Étoile, Auber, Châtelet - Les Halles, Gare de Lyon, Nation,
      Vincennes,
    ]
  - name: RER A
    mode: train
    colour: "#e3051c"
    headwayMinutes: 10
    termini: [Cergy / Poissy, Marne-la-Vallée - Chessy]
    rideMinutes: 45
    isApproximate: true
    stops: [
      Charles de Gaulle - Étoile, Auber, Châtelet - Les Halles, Gare de Lyon, Nation, Vincennes,
      Val de Fontenay, Noisy-le-Grand - Mont d'Est, Noisy - Champs, Torcy, Bussy-Saint-Georges,
      Val d'Europe, Marne-la-Vallée - Chessy,
    ]
  - name: RER B
    mode: train
    colour: "#5291ce"
    headwayMinutes: 8
    termini: [Aéroport Charles de Gaulle, Saint-Rémy-lès-Chevreuse / Robinson]
    rideMinutes: 46
    stops: [
      Aéroport Charles de Gaulle 2 TGV, Aéroport Charles de Gaulle 1, Parc des Expositions,
      Villepinte, Sevran - Beaudottes, Aulnay-sous-Bois, Le Blanc-Mesnil, Drancy, Le Bourget,
      La Courneuve - Aubervilliers, La Plaine - Stade de France, Gare du Nord,
      Châtelet - Les Halles, Saint-Michel - Notre-Dame, Luxembourg, Port-Royal, Denfert-Rochereau,
    ]
  - name: RER C
    mode: train
    colour: "#ffce00"
    headwayMinutes: 7
    termini: [Juvisy, Versailles / Pontoise]
    rideMinutes: 15
    stops: [
      Gare d'Austerlitz, Saint-Michel - Notre-Dame, Musée d'Orsay, Invalides, Pont de l'Alma,
      Champ de Mars - Tour Eiffel,
    ]
  - name: RER C
    mode: train
    colour: "#ffce00"
    headwayMinutes: 15
    termini: [Juvisy, Versailles Château Rive Gauche]
    rideMinutes: 42
    stops: [
      Gare d'Austerlitz, Saint-Michel - Notre-Dame, Musée d'Orsay, Invalides, Pont de l'Alma,
      Champ de Mars - Tour Eiffel, Javel, Pont du Garigliano, Issy - Val de Seine, Issy,
      Meudon - Val Fleury, Chaville - Vélizy, Viroflay Rive Gauche, Porchefontaine,
      Versailles Château Rive Gauche,
    ]
  - name: "72"
    mode: bus
    colour: "#ff1400"
    headwayMinutes: 8
    termini: [Gare de Lyon, Parc de Saint-Cloud]
    rideMinutes: 22
    isApproximate: true
    stops: [
      Hôtel de Ville, Châtelet, Pont des Arts, Pont du Carrousel, Concorde - Cours la Reine,
      Alma-Marceau, Pont d'Iéna,
    ]
stations:
  Abbesses: [48.8848, 2.3386]
  Aéroport Charles de Gaulle 1: [49.0096, 2.5614]
  Aéroport Charles de Gaulle 2 TGV: [49.0037, 2.5709]
  Aéroport d'Orly: [48.7284, 2.3626]
  Alexandre Dumas: [48.8563, 2.3945]
  Alma-Marceau: [48.8649, 2.3003]
  Anvers: [48.8830, 2.3446]
  Argentine: [48.8753, 2.2901]
  Arts et Métiers: [48.8655, 2.3563]
  Assemblée Nationale: [48.8606, 2.3212]
  Auber: [48.8724, 2.3299]
  Aulnay-sous-Bois: [48.9318, 2.4943]
  Avenue Émile Zola: [48.8470, 2.2953]
  Avron: [48.8515, 2.3982]
  Barbès - Rochechouart: [48.8838, 2.3501]
  Basilique de Saint-Denis: [48.9366, 2.3593]
  Bastille: [48.8529, 2.3687]
  Belleville: [48.8721, 2.3766]
  Bérault: [48.8454, 2.4293]
  Bercy: [48.8401, 2.3801]
  Bibliothèque François Mitterrand: [48.8299, 2.3768]
  Bir-Hakeim: [48.8539, 2.2893]
  Blanche: [48.8835, 2.3336]
  Boissière: [48.8670, 2.2901]
  Bonne Nouvelle: [48.8705, 2.3489]
  Bourse: [48.8687, 2.3414]
  Bréguet-Sabin: [48.8566, 2.3704]
  Bussy-Saint-Georges: [48.8366, 2.7092]
  Cadet: [48.8760, 2.3445]
  Cambronne: [48.8475, 2.3029]
  Campo-Formio: [48.8351, 2.3582]
  Cardinal Lemoine: [48.8465, 2.3518]
  Carrefour Pleyel: [48.9191, 2.3426]
  Censier - Daubenton: [48.8406, 2.3519]
  Champ de Mars - Tour Eiffel: [48.8551, 2.2892]
  Champs-Élysées - Clemenceau: [48.8674, 2.3138]
  Charles de Gaulle - Étoile: [48.8745, 2.2954]
  Charles Michels: [48.8465, 2.2859]
  Charonne: [48.8547, 2.3853]
  Château d'Eau: [48.8729, 2.3564]
  Château de Vincennes: [48.8446, 2.4389]
  Château Landon: [48.8789, 2.3624]
  Château Rouge: [48.8871, 2.3496]
  Châtelet: [48.8589, 2.3468]
  Châtelet - Les Halles: [48.8623, 2.3467]
  Chaussée d'Antin - La Fayette: [48.8731, 2.3338]
  Chaville - Vélizy: [48.7998, 2.1845]
  Chemin Vert: [48.8574, 2.3681]
  Chevaleret: [48.8350, 2.3681]
  Chevilly-Larue: [48.7586, 2.3671]
  Cité: [48.8553, 2.3475]
  Cluny-La Sorbonne: [48.8511, 2.3442]
  Colonel Fabien: [48.8774, 2.3710]
  Concorde: [48.8662, 2.3232]
  Concorde - Cours la Reine: [48.8648, 2.3185]
  Corentin Cariou: [48.8947, 2.3823]
  Corvisart: [48.8298, 2.3505]
  Courcelles: [48.8794, 2.3044]
  Couronnes: [48.8691, 2.3805]
  Cour Saint-Émilion: [48.8335, 2.3860]
  Crimée: [48.8909, 2.3774]
  Denfert-Rochereau: [48.8343, 2.3326]
  Drancy: [48.9327, 2.4549]
  Dupleix: [48.8504, 2.2936]
  Duroc: [48.8472, 2.3162]
  École Militaire: [48.8547, 2.3061]
  Edgar Quinet: [48.8411, 2.3251]
  Esplanade de La Défense: [48.8880, 2.2501]
  Étienne Marcel: [48.8640, 2.3494]
  Europe: [48.8788, 2.3223]
  Falguière: [48.8445, 2.3181]
  Filles du Calvaire: [48.8633, 2.3666]
  Franklin D. Roosevelt: [48.8691, 2.3085]
  Gambetta: [48.8651, 2.3983]
  Gare d'Austerlitz: [48.8424, 2.3650]
  Gare de l'Est: [48.8764, 2.3582]
  Gare de Lyon: [48.8447, 2.3736]
  Gare du Nord: [48.8799, 2.3568]
  Garibaldi: [48.9058, 2.3317]
  George V: [48.8721, 2.3004]
  Glacière: [48.8311, 2.3435]
  Goncourt: [48.8700, 2.3711]
  Grands Boulevards: [48.8714, 2.3435]
  Guy Môquet: [48.8927, 2.3273]
  Havre - Caumartin: [48.8735, 2.3279]
  Hôpital Bicêtre: [48.8099, 2.3498]
  Hôtel de Ville: [48.8576, 2.3518]
  Iéna: [48.8646, 2.2937]
  Invalides: [48.8601, 2.3144]
  Issy: [48.8198, 2.2590]
  Issy - Val de Seine: [48.8297, 2.2633]
  Jacques Bonsergent: [48.8711, 2.3608]
  Jaurès: [48.8823, 2.3708]
  Javel: [48.8462, 2.2768]
  Javel - André Citroën: [48.8462, 2.2783]
  Jourdain: [48.8751, 2.3893]
  Jules Joffrin: [48.8925, 2.3446]
  Jussieu: [48.8460, 2.3556]
  Kléber: [48.8714, 2.2933]
  La Chapelle: [48.8844, 2.3604]
  La Courneuve - Aubervilliers: [48.9242, 2.3844]
  La Défense: [48.8919, 2.2380]
  La Fourche: [48.8870, 2.3258]
  Lamarck - Caulaincourt: [48.8898, 2.3388]
  La Motte-Picquet - Grenelle: [48.8493, 2.2989]
  La Muette: [48.8580, 2.2741]
  La Plaine - Stade de France: [48.9182, 2.3624]
  La Tour Maubourg: [48.8576, 2.3103]
  Laumière: [48.8852, 2.3794]
  Le Blanc-Mesnil: [48.9323, 2.4763]
  Le Bourget: [48.9310, 2.4257]
  Le Peletier: [48.8749, 2.3402]
  Les Gobelins: [48.8356, 2.3527]
  Les Halles: [48.8624, 2.3461]
  Les Sablons: [48.8809, 2.2722]
  L'Haÿ-les-Roses: [48.7755, 2.3542]
  Liège: [48.8796, 2.3270]
  Louis Blanc: [48.8811, 2.3648]
  Louvre - Rivoli: [48.8608, 2.3411]
  Luxembourg: [48.8464, 2.3403]
  Mabillon: [48.8529, 2.3350]
  Madeleine: [48.8701, 2.3261]
  Mairie de Saint-Ouen: [48.9128, 2.3345]
  Maison Blanche: [48.8215, 2.3589]
  Marcadet - Poissonniers: [48.8913, 2.3501]
  Marne-la-Vallée - Chessy: [48.8698, 2.7822]
  Maubert - Mutualité: [48.8501, 2.3484]
  Ménilmontant: [48.8667, 2.3833]
  Meudon - Val Fleury: [48.8080, 2.2409]
  Miromesnil: [48.8737, 2.3147]
  Monceau: [48.8803, 2.3087]
  Montparnasse-Bienvenüe: [48.8430, 2.3224]
  Musée d'Orsay: [48.8608, 2.3257]
  Nation: [48.8479, 2.3958]
  Nationale: [48.8332, 2.3628]
  Noisy - Champs: [48.8434, 2.5817]
  Noisy-le-Grand - Mont d'Est: [48.8413, 2.5476]
  Notre-Dame de Lorette: [48.8760, 2.3374]
  Notre-Dame des Champs: [48.8447, 2.3288]
  Oberkampf: [48.8641, 2.3694]
  Odéon: [48.8523, 2.3394]
  Olympiades: [48.8270, 2.3664]
  Opéra: [48.8704, 2.3323]
  Ourcq: [48.8871, 2.3867]
  Palais Royal - Musée du Louvre: [48.8626, 2.3362]
  Parc des Expositions: [48.9734, 2.5144]
  Parmentier: [48.8654, 2.3739]
  Passy: [48.8575, 2.2858]
  Pasteur: [48.8427, 2.3129]
  Père Lachaise: [48.8627, 2.3873]
  Philippe Auguste: [48.8582, 2.3902]
  Pigalle: [48.8822, 2.3383]
  Place de Clichy: [48.8837, 2.3278]
  Place d'Italie: [48.8311, 2.3560]
  Place Monge: [48.8429, 2.3523]
  Poissonnière: [48.8771, 2.3487]
  Pont de l'Alma: [48.8626, 2.3010]
  Pont de Neuilly: [48.8846, 2.2605]
  Pont des Arts: [48.8592, 2.3380]
  Pont d'Iéna: [48.8605, 2.2912]
  Pont du Carrousel: [48.8601, 2.3335]
  Pont du Garigliano: [48.8391, 2.2705]
  Pont Marie: [48.8538, 2.3566]
  Pont Neuf: [48.8586, 2.3422]
  Porchefontaine: [48.7967, 2.1538]
  Porte de Clignancourt: [48.8974, 2.3449]
  Porte de la Villette: [48.8974, 2.3856]
  Porte de Pantin: [48.8887, 2.3927]
  Porte de Saint-Ouen: [48.8972, 2.3288]
  Porte de Vincennes: [48.8473, 2.4081]
  Porte Maillot: [48.8779, 2.2821]
  Port-Royal: [48.8400, 2.3371]
  Pyramides: [48.8657, 2.3345]
  Pyrénées: [48.8739, 2.3853]
  Quai de la Gare: [48.8370, 2.3728]
  Quai de la Rapée: [48.8465, 2.3659]
  Quatre Septembre: [48.8696, 2.3359]
  Rambuteau: [48.8618, 2.3538]
  Raspail: [48.8389, 2.3307]
  Réaumur Sébastopol: [48.8665, 2.3522]
  Rennes: [48.8482, 2.3278]
  République: [48.8677, 2.3638]
  Reuilly - Diderot: [48.8472, 2.3860]
  Richard Lenoir: [48.8602, 2.3721]
  Richelieu - Drouot: [48.8720, 2.3388]
  Riquet: [48.8885, 2.3742]
  Rome: [48.8823, 2.3214]
  Rue de la Pompe: [48.8641, 2.2781]
  Rue des Boulets: [48.8526, 2.3888]
  Rue du Bac: [48.8552, 2.3258]
  Rue Saint-Maur: [48.8643, 2.3795]
  Saint-Ambroise: [48.8610, 2.3748]
  Saint-Augustin: [48.8745, 2.3218]
  Saint-Denis - Porte de Paris: [48.9299, 2.3562]
  Saint-François-Xavier: [48.8514, 2.3144]
  Saint-Georges: [48.8784, 2.3374]
  Saint-Germain-des-Prés: [48.8536, 2.3345]
  Saint-Jacques: [48.8329, 2.3370]
  Saint-Lazare: [48.8754, 2.3252]
  Saint-Mandé: [48.8464, 2.4187]
  Saint-Marcel: [48.8383, 2.3608]
  Saint-Michel: [48.8533, 2.3435]
  Saint-Michel - Notre-Dame: [48.8535, 2.3455]
  Saint-Paul: [48.8554, 2.3604]
  Saint-Philippe du Roule: [48.8722, 2.3101]
  Saint-Placide: [48.8471, 2.3270]
  Saint-Sébastien - Froissart: [48.8612, 2.3672]
  Saint-Sulpice: [48.8511, 2.3307]
  Ségur: [48.8470, 2.3075]
  Sentier: [48.8676, 2.3463]
  Sevran - Beaudottes: [48.9476, 2.5248]
  Sèvres-Babylone: [48.8515, 2.3270]
  Sèvres-Lecourbe: [48.8456, 2.3095]
  Simplon: [48.8938, 2.3478]
  Solférino: [48.8587, 2.3230]
  Stalingrad: [48.8845, 2.3672]
  Strasbourg - Saint-Denis: [48.8694, 2.3541]
  Sully - Morland: [48.8514, 2.3618]
  Temple: [48.8665, 2.3608]
  Ternes: [48.8783, 2.2992]
  Thiais - Orly: [48.7472, 2.3728]
  Torcy: [48.8396, 2.6544]
  Trinité d'Estienne d'Orves: [48.8763, 2.3326]
  Trocadéro: [48.8633, 2.2872]
  Tuileries: [48.8645, 2.3297]
  Val de Fontenay: [48.8542, 2.4891]
  Val d'Europe: [48.8556, 2.7737]
  Vaneau: [48.8491, 2.3219]
  Varenne: [48.8562, 2.3150]
  Vavin: [48.8422, 2.3290]
  Versailles Château Rive Gauche: [48.8002, 2.1291]
  Villejuif - Gustave Roussy: [48.7930, 2.3494]
  Villepinte: [48.9630, 2.5125]
  Villiers: [48.8811, 2.3151]
  Vincennes: [48.8473, 2.4335]
  Viroflay Rive Gauche: [48.8007, 2.1714]
  Voltaire: [48.8582, 2.3798]
