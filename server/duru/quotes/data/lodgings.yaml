# Long-standing lodgings of the 100 most popular cities. A name fixes the class of a search link;
# its price is the city's estimate for that class.
cities:
  paris:
    budget: {name: Generator Paris, kind: hostel}
    midRange: {name: Hôtel des Grandes Écoles}
    upscale: {name: Hôtel Le Littré}
  london:
    budget: {name: Generator London, kind: hostel}
    midRange: {name: Premier Inn London County Hall}
    upscale: {name: The Montague on the Gardens}
  rome:
    budget: {name: The Beehive, kind: hostel}
    midRange: {name: Hotel Santa Maria}
    upscale: {name: Hotel Quirinale}
  barcelona:
    budget: {name: Generator Barcelona, kind: hostel}
    midRange: {name: Hotel Jazz}
    upscale: {name: Hotel 1898}
  prague:
    budget: {name: Czech Inn, kind: hostel}
    midRange: {name: Hotel Salvator}
    upscale: {name: Hotel Paris Prague}
  interlaken:
    budget: {name: Balmers Hostel, kind: hostel}
    midRange: {name: Hotel Interlaken}
    upscale: {name: Grand Hotel Beau Rivage}
  vienna:
    budget: {name: Wombat's City Hostel Naschmarkt, kind: hostel}
    midRange: {name: Hotel Austria}
    upscale: {name: Hotel Stefanie}
  venice:
    budget: {name: Generator Venice, kind: hostel}
    midRange: {name: Pensione Accademia}
    upscale: {name: Hotel Saturnia & International}
  florence:
    budget: {name: Plus Florence, kind: hostel}
    midRange: {name: Hotel Davanzati}
    upscale: {name: Hotel Brunelleschi}
  budapest:
    budget: {name: Wombat's City Hostel Budapest, kind: hostel}
    midRange: {name: Hotel Erzsébet City Center}
    upscale: {name: Corinthia Budapest}
  madrid:
    budget: {name: The Hat Madrid, kind: hostel}
    midRange: {name: Hotel Europa}
    upscale: {name: Hotel Emperador}
  milan:
    budget: {name: Ostello Bello, kind: hostel}
    midRange: {name: Hotel Berna}
    upscale: {name: Starhotels Rosa Grand}
  amsterdam:
    budget: {name: Stayokay Amsterdam Vondelpark, kind: hostel}
    midRange: {name: Owl Hotel}
    upscale: {name: Ambassade Hotel}
  lisbon:
    budget: {name: Home Lisbon Hostel, kind: hostel}
    midRange: {name: Hotel Lisboa Plaza}
    upscale: {name: Hotel Avenida Palace}
  porto:
    budget: {name: Gallery Hostel, kind: hostel}
    midRange: {name: Grande Hotel do Porto}
    upscale: {name: Pestana Vintage Porto}
  munich:
    budget: {name: Euro Youth Hotel, kind: hostel}
    midRange: {name: Hotel Blauer Bock}
    upscale: {name: Platzl Hotel}
  istanbul:
    budget: {name: Cheers Hostel, kind: hostel}
    midRange: {name: Hotel Empress Zoe}
    upscale: {name: Pera Palace Hotel}
  zurich:
    budget: {name: Youth Hostel Zurich, kind: hostel}
    midRange: {name: Hotel Adler}
    upscale: {name: Hotel Schweizerhof Zürich}
  lucerne:
    budget: {name: Backpackers Luzern, kind: hostel}
    midRange: {name: Hotel des Alpes}
    upscale: {name: Hotel des Balances}
  salzburg:
    budget: {name: Yoho International Youth Hostel, kind: hostel}
    midRange: {name: Altstadthotel Wolf-Dietrich}
    upscale: {name: Sheraton Grand Salzburg}
  hallstatt:
    budget: {name: Gasthof Simony}
    midRange: {name: Bräugasthof Hallstatt}
    upscale: {name: Seehotel Grüner Baum}
  seville:
    budget: {name: La Banda Rooftop Hostel, kind: hostel}
    midRange: {name: Hotel Amadeus}
    upscale: {name: Las Casas de la Judería}
  granada:
    budget: {name: Oasis Backpackers' Hostel Granada, kind: hostel}
    midRange: {name: Hotel Anacapri}
    upscale: {name: Hotel Alhambra Palace}
  nice:
    budget: {name: Villa Saint Exupéry, kind: hostel}
    midRange: {name: Hôtel Windsor}
    upscale: {name: Hôtel La Pérouse}
  zermatt:
    budget: {name: Youth Hostel Zermatt, kind: hostel}
    midRange: {name: Hotel Butterfly}
    upscale: {name: Hotel Monte Rosa}
  grindelwald:
    budget: {name: Youth Hostel Grindelwald, kind: hostel}
    midRange: {name: Hotel Derby}
    upscale: {name: Hotel Belvedere}
  dubrovnik:
    budget: {name: Hostel Angelina Old Town, kind: hostel}
    midRange: {name: Hotel Lero}
    upscale: {name: Hilton Imperial Dubrovnik}
  santorini:
    budget: {name: Fira Backpackers Place, kind: hostel}
    midRange: {name: Hotel Keti}
    upscale: {name: Aressana Spa Hotel & Suites}
  athens:
    budget: {name: Athens Backpackers, kind: hostel}
    midRange: {name: Plaka Hotel}
    upscale: {name: Electra Palace Athens}
  berlin:
    budget: {name: The Circus Hostel, kind: hostel}
    midRange: {name: Motel One Berlin-Alexanderplatz}
    upscale: {name: Hilton Berlin}
  frankfurt:
    budget: {name: Five Elements Hostel, kind: hostel}
    midRange: {name: Motel One Frankfurt-Römer}
    upscale: {name: Steigenberger Frankfurter Hof}
  brussels:
    budget: {name: Sleep Well Youth Hostel, kind: hostel}
    midRange: {name: ibis Brussels off Grand Place}
    upscale: {name: Warwick Brussels}
  cesky-krumlov:
    budget: {name: Hostel Merlin, kind: hostel}
    midRange: {name: Hotel Zlatý Anděl}
    upscale: {name: Hotel Růže}
  positano:
    budget: {name: Hostel Brikette, kind: hostel}
    midRange: {name: Hotel Savoia}
    upscale: {name: Hotel Poseidon}
  naples:
    budget: {name: Hostel of the Sun, kind: hostel}
    midRange: {name: Hotel Piazza Bellini}
    upscale: {name: Grand Hotel Santa Lucia}
  cinque-terre:
    budget: {name: Ostello Corniglia, kind: hostel}
    midRange: {name: Hotel Marina Piccola}
    upscale: {name: Hotel Porto Roca}
  split:
    budget: {name: Split Backpackers, kind: hostel}
    midRange: {name: Hotel Slavija}
    upscale: {name: Hotel Park}
  zagreb:
    budget: {name: Swanky Mint Hostel, kind: hostel}
    midRange: {name: Hotel Jägerhorn}
    upscale: {name: Esplanade Zagreb Hotel}
  bern:
    budget: {name: Bern Backpackers Hotel Glocke, kind: hostel}
    midRange: {name: Hotel Kreuz}
    upscale: {name: Bellevue Palace}
  strasbourg:
    budget: {name: Ciarus, kind: hostel}
    midRange: {name: Hôtel Gutenberg}
    upscale: {name: Régent Petite France}
  colmar:
    budget: {name: ibis budget Colmar Centre Ville}
    midRange: {name: Hôtel Saint-Martin}
    upscale: {name: Hostellerie Le Maréchal}
  edinburgh:
    budget: {name: Castle Rock Hostel, kind: hostel}
    midRange: {name: Motel One Edinburgh-Royal}
    upscale: {name: The Scotsman Hotel}
  mont-saint-michel:
    budget: {name: Hôtel Vert}
    midRange: {name: Mercure Mont Saint-Michel}
    upscale: {name: Le Relais Saint-Michel}
  fussen:
    budget: {name: Old Kings Hostel, kind: hostel}
    midRange: {name: Hotel Sonne}
    upscale: {name: Hotel Schlosskrone}
  heidelberg:
    budget: {name: Jugendherberge Heidelberg International, kind: hostel}
    midRange: {name: Hotel am Kornmarkt}
    upscale: {name: Der Europäische Hof}
  dresden:
    budget: {name: Hostel Mondpalast, kind: hostel}
    midRange: {name: Hotel Am Terrassenufer}
    upscale: {name: Hotel Bülow Palais}
  bruges:
    budget: {name: Snuffel Hostel, kind: hostel}
    midRange: {name: Hotel Adornes}
    upscale: {name: Hotel De Orangerie}
  copenhagen:
    budget: {name: Generator Copenhagen, kind: hostel}
    midRange: {name: Ibsens Hotel}
    upscale: {name: Admiral Hotel}
  stockholm:
    budget: {name: City Backpackers Hostel, kind: hostel}
    midRange: {name: Scandic Gamla Stan}
    upscale: {name: Hotel Diplomat}
  helsinki:
    budget: {name: Eurohostel, kind: hostel}
    midRange: {name: Hotel Arthur}
    upscale: {name: Klaus K Hotel}
  oslo:
    budget: {name: Anker Hostel, kind: hostel}
    midRange: {name: Thon Hotel Spectrum}
    upscale: {name: Hotel Bristol}
  reykjavik:
    budget: {name: Kex Hostel, kind: hostel}
    midRange: {name: Hótel Frón}
    upscale: {name: Hótel Borg}
  cappadocia:
    budget: {name: Shoestring Cave House}
    midRange: {name: Kelebek Special Cave Hotel}
    upscale: {name: Sultan Cave Suites}
  palma:
    budget: {name: Hostal Apuntadores}
    midRange: {name: Hotel Born}
    upscale: {name: Hotel Saratoga}
  bled:
    budget: {name: Castle Hostel 1004, kind: hostel}
    midRange: {name: Hotel Lovec}
    upscale: {name: Grand Hotel Toplice}
  ljubljana:
    budget: {name: Hostel Celica, kind: hostel}
    midRange: {name: City Hotel Ljubljana}
    upscale: {name: Grand Hotel Union}
  geneva:
    budget: {name: City Hostel Geneva, kind: hostel}
    midRange: {name: Hotel Kipling}
    upscale: {name: Hotel Bristol}
  krakow:
    budget: {name: Greg & Tom Hostel, kind: hostel}
    midRange: {name: Hotel Wielopole}
    upscale: {name: Hotel Stary}
  warsaw:
    budget: {name: Oki Doki Old Town Hostel, kind: hostel}
    midRange: {name: Hotel Metropol}
    upscale: {name: Hotel Bristol}
  avignon:
    budget: {name: ibis budget Avignon Centre}
    midRange: {name: Hôtel Boquier}
    upscale: {name: Hôtel d'Europe}
  plitvice-lakes:
    budget: {name: Hotel Bellevue}
    midRange: {name: Hotel Plitvice}
    upscale: {name: Hotel Jezero}
  ronda:
    budget: {name: Hotel Morales}
    midRange: {name: Hotel Montelirio}
    upscale: {name: Parador de Ronda}
  toledo:
    budget: {name: Oasis Backpackers' Hostel Toledo, kind: hostel}
    midRange: {name: Hotel Alfonso VI}
    upscale: {name: Parador de Toledo}
  malaga:
    budget: {name: The Lights Hostel, kind: hostel}
    midRange: {name: Hotel Don Curro}
    upscale: {name: Parador de Málaga Gibralfaro}
  valencia:
    budget: {name: Home Youth Hostel, kind: hostel}
    midRange: {name: Hotel Ad Hoc Monumental}
    upscale: {name: The Westin Valencia}
  sintra:
    budget: {name: Moon Hill Hostel, kind: hostel}
    midRange: {name: Sintra Boutique Hotel}
    upscale: {name: Lawrence's Hotel}
  cordoba:
    budget: {name: Albergue Inturjoven Córdoba, kind: hostel}
    midRange: {name: Hotel Mezquita}
    upscale: {name: Eurostars Conquistador}
  segovia:
    budget: {name: Hostal Don Jaime}
    midRange: {name: Hotel Infanta Isabel}
    upscale: {name: Parador de Segovia}
  pisa:
    budget: {name: Hostel Pisa Tower, kind: hostel}
    midRange: {name: Royal Victoria Hotel}
    upscale: {name: Grand Hotel Duomo}
  verona:
    budget: {name: The Hostello, kind: hostel}
    midRange: {name: Hotel Torcolo}
    upscale: {name: Due Torri Hotel}
  bologna:
    budget: {name: Dopa Hostel, kind: hostel}
    midRange: {name: Hotel Metropolitan}
    upscale: {name: Hotel Corona d'Oro}
  siena:
    budget: {name: Albergo Bernini}
    midRange: {name: Hotel Athena}
    upscale: {name: Grand Hotel Continental}
  assisi:
    budget: {name: Hotel Pallotta}
    midRange: {name: Hotel Umbra}
    upscale: {name: Nun Assisi Relais}
  como:
    budget: {name: Ostello Bello Lake Como, kind: hostel}
    midRange: {name: Albergo Firenze}
    upscale: {name: Hotel Metropole Suisse}
  sorrento:
    budget: {name: Ulisse Deluxe Hostel, kind: hostel}
    midRange: {name: Hotel Antiche Mura}
    upscale: {name: Grand Hotel Ambasciatori}
  capri:
    budget: {name: Hotel Bussola}
    midRange: {name: Hotel Gatto Bianco}
    upscale: {name: Hotel Luna}
  amalfi:
    budget: {name: Albergo Sant'Andrea}
    midRange: {name: Hotel Amalfi}
    upscale: {name: Hotel Luna Convento}
  turin:
    budget: {name: Tomato Backpackers Hotel, kind: hostel}
    midRange: {name: Hotel Roma e Rocca Cavour}
    upscale: {name: Grand Hotel Sitea}
  palermo:
    budget: {name: A Casa di Amici, kind: hostel}
    midRange: {name: Hotel Ambasciatori}
    upscale: {name: Grand Hotel et des Palmes}
  taormina:
    budget: {name: Hostel Taormina, kind: hostel}
    midRange: {name: Hotel Villa Schuler}
    upscale: {name: Hotel Villa Belvedere}
  cortina-d-ampezzo:
    budget: {name: Hotel Montana}
    midRange: {name: Hotel Menardi}
    upscale: {name: Grand Hotel Savoia}
  bolzano:
    budget: {name: Youth Hostel Bolzano, kind: hostel}
    midRange: {name: Hotel Kolpinghaus}
    upscale: {name: Parkhotel Laurin}
  lyon:
    budget: {name: ibis budget Lyon Centre Gare Part-Dieu}
    midRange: {name: Hôtel des Célestins}
    upscale: {name: Hôtel Le Royal}
  marseille:
    budget: {name: Vertigo Vieux-Port, kind: hostel}
    midRange: {name: Hôtel Carré Vieux Port}
    upscale: {name: Sofitel Marseille Vieux-Port}
  bordeaux:
    budget: {name: Auberge de Jeunesse de Bordeaux, kind: hostel}
    midRange: {name: Hôtel de Normandie}
    upscale: {name: InterContinental Bordeaux Le Grand Hôtel}
  annecy:
    budget: {name: Auberge de Jeunesse HI Annecy, kind: hostel}
    midRange: {name: Hôtel du Palais de l'Isle}
    upscale: {name: Impérial Palace}
  chamonix:
    budget: {name: Chamonix Lodge, kind: hostel}
    midRange: {name: Hôtel de l'Arve}
    upscale: {name: Hôtel Mont-Blanc}
  monaco:
    budget: {name: Hôtel de France}
    midRange: {name: Novotel Monte-Carlo}
    upscale: {name: Fairmont Monte Carlo}
  aix-en-provence:
    budget: {name: Hôtel Paul}
    midRange: {name: Hôtel des Augustins}
    upscale: {name: Le Pigonnet}
  tours:
    budget: {name: ibis budget Tours Centre Gare}
    midRange: {name: Hôtel Ronsard}
    upscale: {name: Oceania L'Univers}
  montreux:
    budget: {name: Youth Hostel Montreux, kind: hostel}
    midRange: {name: Hotel Helvétie}
    upscale: {name: Grand Hôtel Suisse Majestic}
  lausanne:
    budget: {name: Youth Hostel Lausanne Jeunotel, kind: hostel}
    midRange: {name: Hôtel des Voyageurs}
    upscale: {name: Lausanne Palace}
  basel:
    budget: {name: Youth Hostel Basel, kind: hostel}
    midRange: {name: Hotel Rochat}
    upscale: {name: Hotel Krafft}
  st-moritz:
    budget: {name: Youth Hostel St. Moritz, kind: hostel}
    midRange: {name: Hotel Hauser}
    upscale: {name: Hotel Schweizerhof}
  lauterbrunnen:
    budget: {name: Valley Hostel, kind: hostel}
    midRange: {name: Hotel Staubbach}
    upscale: {name: Hotel Silberhorn}
  innsbruck:
    budget: {name: Nepomuk's Backpackers, kind: hostel}
    midRange: {name: Hotel Mondschein}
    upscale: {name: Hotel Schwarzer Adler}
  bratislava:
    budget: {name: Patio Hostel, kind: hostel}
    midRange: {name: ibis Bratislava Centrum}
    upscale: {name: Radisson Blu Carlton}
  cologne:
    budget: {name: Jugendherberge Köln-Deutz, kind: hostel}
    midRange: {name: Hotel Lyskirchen}
    upscale: {name: Excelsior Hotel Ernst}
  hamburg:
    budget: {name: Generator Hamburg, kind: hostel}
    midRange: {name: Hotel Baseler Hof}
    upscale: {name: Reichshof Hamburg}
  nuremberg:
    budget: {name: Jugendherberge Nürnberg, kind: hostel}
    midRange: {name: Hotel Victoria}
    upscale: {name: Le Méridien Grand Hotel}
