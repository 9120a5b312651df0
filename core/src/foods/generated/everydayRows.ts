// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.
export const EVERYDAY_ROWS: string = `f_water|14411|c|Water|0 0 0 0|glass=250;small glass=150;large glass=400;bottle=500;pint=568;mug=250|tap water;still water;mineral water;bottled water;hot water;iced water;Wasser;stilles Wasser;Leitungswasser;Evian;Volvic;Ballygowan;spring water;ice water|drink
f_sparkling-water|14121|e|Sparkling water|0 0 0 0|glass=250;small glass=150;large glass=400;bottle=500;pint=568;can=330|soda water;fizzy water;mineral water;carbonated water;seltzer;club soda;Sprudel;Mineralwasser;San Pellegrino|drink
f_water-lemon||e~|Water with lemon|1 0 0 0.3|glass=250;small glass=150;large glass=400;bottle=500;pint=568;mug=250|lemon water;hot water and lemon;lime water;cucumber water|drink
f_flavoured-water-sugar-free|14604|e|Flavoured water, sugar-free|1 0 0 0.1|bottle=500;glass=250|vitamin water;electrolyte drink;electrolytes|drink
f_coconut-water|14090|e|Coconut water|18 0.2 0 4.2|carton=330;glass=250||drink
f_ice|14411|e~|Ice cubes|0 0 0 0|handful=50|ice|drink
f_coffee|14209|c|Coffee, black|1 0.1 0 0|mug=250;large mug=350;cup=180;small cup=120;flask=500|americano;filter coffee;long black;coffee no milk;cold brew;drip coffee;Kaffee;schwarzer Kaffee;Filterkaffee|drink
f_coffee-milk||c~|Coffee with milk|7 0.5 0.3 0.6|mug=250;large mug=350;cup=180;small cup=120;flask=500|white coffee;white americano;milky coffee;Kaffee mit Milch;americano with milk;instant coffee with milk|drink
f_coffee-milk-sugar||e~|Coffee with milk and sugar|15 0.5 0.3 2.6|mug=250;large mug=350;cup=180;small cup=120;flask=500|white coffee with sugar;vending machine coffee;3 in 1 coffee|drink
f_coffee-sugar||e~|Coffee with sugar|9 0.1 0 2|mug=250;large mug=350;cup=180;small cup=120;flask=500|black coffee with sugar|drink
f_coffee-cream||e~|Coffee with cream|16 0.3 1.5 0.2|mug=250;large mug=350;cup=180;small cup=120;flask=500|coffee with creamer;coffee with half and half;bulletproof coffee;coffee with butter|drink
f_coffee-plant-milk||e~|Coffee with plant milk|8 0.3 0.3 1.1|mug=250;large mug=350;cup=180;small cup=120;flask=500|coffee with oat milk;coffee with almond milk;coffee with soya milk|drink
f_coffee-instant|14215|e|Coffee, instant|2 0.1 0 0.3|mug=250;large mug=350;cup=180;small cup=120;flask=500|Nescafe|drink
f_coffee-decaf|14201|e|Coffee, decaf|0 0.1 0 0|mug=250;large mug=350;cup=180;small cup=120;flask=500|decaf|drink
f_espresso|14210|e|Espresso|9 0.1 0.2 1.7|shot=30;double=60|expresso;ristretto;Nespresso;Turkish coffee|drink
f_latte||c~|Latte|30 1.9 1.2 3|medium=350;small=240;large=470;mug=250|caffe latte;latte macchiato;cafe au lait;Milchkaffee;coffee latte;iced latte|drink
f_cappuccino||e~|Cappuccino|40 2 2.1 3.3|medium=240;small=180;large=350;mug=250|coffee cappuccino|drink
f_flat-white||e~|Flat white|45 2.2 2.3 3.8|cup=190;large cup=300|cortado|drink
f_macchiato||e~|Macchiato|26 1.1 1.2 2.7|cup=45;double=80|espresso macchiato|drink
f_latte-skimmed-milk||e~|Latte, skimmed milk|21 1.9 0.1 3.1|medium=350;small=240;large=470;mug=250|skinny latte;skinny cappuccino;latte with skimmed milk;skinny flat white|drink
f_latte-plant-milk||e~|Latte with plant milk|28 0.8 1 4.1|medium=350;small=240;large=470;mug=250|oat latte;soya latte;almond latte;oat milk latte;oat flat white;latte with oat milk;latte with soya milk;latte with almond milk;oat cappuccino;oat milk cappuccino;oat milk flat white;coconut latte|drink
f_latte-syrup||e~|Latte with syrup|52 1.9 1.2 8.7|medium=350;small=240;large=470;mug=250|caramel latte;vanilla latte;hazelnut latte;pumpkin spice latte;caramel macchiato|drink
f_mocha||e~|Mocha|76 2.6 2.6 10.6|medium=350;small=240;large=470;mug=250|caffe mocha;coffee mocha|drink
f_iced-coffee|14179|e|Iced coffee|71 2 1.4 12.6|cup=350;bottle=250|frappe;frappuccino;Eiskaffee|drink
f_tea|14355|c|Tea, black|1 0 0 0.3|mug=250;large mug=350;cup=180;small cup=120;flask=500|tea no milk;English breakfast tea;Earl Grey;Assam;oolong;decaf tea;Tee;Yorkshire tea;Barry's tea;PG Tips;Earl Grey tea;schwarzer Tee|drink
f_tea-milk||c~|Tea with milk|7 0.4 0.2 0.8|mug=250;large mug=350;cup=180;small cup=120;flask=500|white tea;cuppa;brew;milk tea;builder's tea;Tee mit Milch;cuppa tea;milky tea|drink
f_tea-milk-sugar||e~|Tea with milk and sugar|15 0.4 0.2 2.8|mug=250;large mug=350;cup=180;small cup=120;flask=500|sweet tea with milk|drink
f_tea-sugar||e~|Tea with sugar|9 0 0 2.3|mug=250;large mug=350;cup=180;small cup=120;flask=500|Turkish tea|drink
f_green-tea|14278|e|Green tea|1 0.2 0 0|mug=250;large mug=350;cup=180;small cup=120;flask=500|jasmine tea;matcha;sencha|drink
f_herbal-tea|14381|e|Herbal tea|1 0 0 0.2|mug=250;large mug=350;cup=180;small cup=120;flask=500|peppermint tea;mint tea;fruit tea;rooibos;redbush tea;ginger tea;lemon and ginger tea;herb tea;lemon tea;Kräutertee;Früchtetee;Pfefferminztee|drink
f_camomile-tea|14545|e|Camomile tea|1 0 0 0.2|mug=250;large mug=350;cup=180;small cup=120;flask=500|chamomile tea|drink
f_chai-latte||e~|Chai latte|53 1.6 1.7 8.1|medium=350;small=240;large=470;mug=250|masala chai;chai tea;matcha latte;turmeric latte|drink
f_iced-tea|14199|e|Iced tea|45 0 0.2 10.8|bottle=500;glass=250;can=330|ice tea;sweet tea;Eistee|drink
f_bubble-tea||e~|Bubble tea|64 0.8 0.8 13.6|cup=500|boba|drink
f_hot-chocolate|01105|e|Hot chocolate|77 3.5 2.3 10.7|mug=250;large mug=350;cup=180;small cup=120;flask=500|cocoa;drinking chocolate;Kakao;heiße Schokolade;hot chocolate with milk|drink
f_hot-chocolate-instant|14194|e|Hot chocolate, instant|55 0.9 0.6 11.5|mug=250;large mug=350;cup=180;small cup=120;flask=500|vending machine hot chocolate;hot chocolate with water|drink
f_malted-milk-drink|14312|e|Malted milk drink|88 3.9 3.6 10.2|mug=250;large mug=350;cup=180;small cup=120;flask=500|Horlicks;Ovaltine|drink
f_eggnog|01057|e|Eggnog|88 4.6 4.2 8.1|glass=150||drink
f_oj|09209|c|Orange juice|49 0.7 0.1 11.5|glass=200;small glass=150;large glass=330;carton=200;bottle=330|OJ;juice;fruit juice;Orangensaft;O-Saft;Saft;Tropicana|drink
f_apple-juice|09016|e|Apple juice|46 0.1 0.1 11.3|glass=200;small glass=150;large glass=330;carton=200;bottle=330|juice;fruit juice;Apfelsaft|drink
f_apple-spritzer||e~|Apple spritzer|25 0.1 0.1 6.2|bottle=500;glass=250|Apfelschorle;Schorle;Appletiser|drink
f_cranberry-juice|14242|e|Cranberry juice|54 0 0.1 13.5|glass=200;small glass=150;large glass=330;carton=200;bottle=330||drink
f_grapefruit-juice|09123|e|Grapefruit juice|34 0.6 0.1 7.9|glass=200;small glass=150;large glass=330;carton=200;bottle=330||drink
f_pineapple-juice|09273|e|Pineapple juice|53 0.4 0.1 12.9|glass=200;small glass=150;large glass=330;carton=200;bottle=330||drink
f_grape-juice|09135|e|Grape juice|60 0.4 0.1 14.8|glass=200;small glass=150;large glass=330;carton=200;bottle=330|blackcurrant juice;cherry juice|drink
f_pomegranate-juice|09442|e|Pomegranate juice|54 0.2 0.3 13.1|glass=200;small glass=150;large glass=330;carton=200;bottle=330||drink
f_mango-juice|09436|e|Mango juice|51 0.1 0.1 13.1|glass=200;small glass=150;large glass=330;carton=200;bottle=330|mango nectar|drink
f_multivitamin-juice|09452|e~|Multivitamin juice|51 0.4 0.1 12.2|glass=200;small glass=150;large glass=330;carton=200;bottle=330|tropical juice;mixed fruit juice|drink
f_tomato-juice|11540|e|Tomato juice|17 0.9 0.3 3.5|glass=200;small glass=150;large glass=330;carton=200;bottle=330||drink
f_carrot-juice|11655|e|Carrot juice|40 1 0.2 9.3|glass=200;small glass=150;large glass=330;carton=200;bottle=330||drink
f_vegetable-juice|11578|e|Vegetable juice|22 0.9 0.3 3.9|glass=200;small glass=150;large glass=330;carton=200;bottle=330|green juice;V8;beetroot juice;celery juice|drink
f_juice-drink|14651|e|Juice drink|46 0.1 0.1 11.4|carton=200;bottle=500;glass=250|fruit drink;Capri-Sun;Ribena;fruit punch;Oasis;J2O;Fruit Shoot;Vimto;Rubicon|drink
f_squash-diluted|14297|e~|Squash, diluted|27 0 0.1 6.9|glass=250;small glass=150;large glass=400;bottle=500;pint=568|orange squash;cordial;blackcurrant squash;elderflower cordial;MiWadi;diluting juice;diluted orange;lime and soda;lime cordial|drink
f_squash-no-added-sugar|14604|e~|Squash, no added sugar|1 0 0 0.1|glass=250;small glass=150;large glass=400;bottle=500;pint=568|sugar-free cordial;diet squash;Robinsons|drink
f_ginger-shot||e~|Ginger shot|50 0.4 0.2 12|shot=60||drink
f_smoothie-fruit||c~|Smoothie, fruit|54 0.6 0.2 13.4|glass=250;bottle=250;large glass=400|berry smoothie;mango smoothie;Innocent smoothie|drink
f_smoothie-yoghurt|21521|e|Smoothie with yoghurt|65 0.9 0.1 15.1|glass=250;large glass=400|banana smoothie;strawberry smoothie;breakfast smoothie|drink
f_smoothie-green||e~|Smoothie, green|41 0.7 0.2 10.3|glass=250;large glass=400|spinach smoothie;kale smoothie;vegetable smoothie|drink
f_cola|14148|c|Cola|42 0 0.3 10.4|can=330;bottle=500;glass=250;large glass=400;pint=568|Coke;Coca-Cola;Pepsi;soda;pop;fizzy drink;soft drink;cherry cola|drink
f_diet-cola|14416|c|Cola, diet|2 0.1 0 0.3|can=330;bottle=500;glass=250;large glass=400;pint=568|Diet Coke;Coke Zero;Pepsi Max;Diet Pepsi;cola zero;cola light;sugar-free cola;cola no sugar;Pepsi Max cherry|drink
f_lemonade|14144|e|Lemonade, fizzy|41 0.1 0 10.4|can=330;bottle=500;glass=250;large glass=400;pint=568|Sprite;7up;lemon-lime soda;Limo;Mountain Dew;soda;Limonade;red lemonade;Club Lemon|drink
f_lemonade-still|14293|e|Lemonade, still|40 0.1 0 10.4|glass=250;small glass=150;large glass=400;bottle=500;pint=568|cloudy lemonade|drink
f_fizzy-drink-diet|14143|e|Fizzy drink, diet|0 0.1 0 0|can=330;bottle=500;glass=250;large glass=400;pint=568|diet lemonade;diet soda;Sprite Zero;Fanta Zero;slimline tonic;sugar-free soft drink;diet Irn-Bru;diet orangeade;diet Dr Pepper;diet tonic water;diet ginger ale;diet sports drink|drink
f_orangeade|14150|e|Orangeade|48 0 0 12.3|can=330;bottle=500;glass=250;large glass=400;pint=568|Fanta;Tango;orange soda;fizzy orange;Orangina;Club Orange;Fanta orange;Fanta lemon;Lilt;Tango orange;San Pellegrino orange;apple Tango;cream soda;dandelion and burdock|drink
f_cola-orange||e~|Cola and orange|45 0 0.1 11.3|bottle=500;can=330;glass=250|Spezi;Mezzo Mix|drink
f_dr-pepper|14153|e|Dr Pepper|41 0 0.1 10.4|can=330;bottle=500;glass=250;large glass=400;pint=568||drink
f_irn-bru|14149|e~|Irn-Bru|20 0 0 5.2|can=330;bottle=500;glass=250;large glass=400;pint=568||drink
f_ginger-ale|14136|e|Ginger ale|34 0 0 8.8|can=330;bottle=500;glass=250;large glass=400;pint=568|ginger beer|drink
f_root-beer|14157|e|Root beer|41 0 0 10.6|can=330;bottle=500;glass=250;large glass=400;pint=568||drink
f_tonic|14155|e|Tonic water|34 0 0 8.8|small bottle=200;can=150;glass=250|bitter lemon;tonic|drink
f_kombucha||e~|Kombucha|16 0 0 4.3|bottle=330;glass=250||drink
f_energy-drink|14154|e|Energy drink|43 0.5 0 10.2|can=250;large can=500|Red Bull|drink
f_energy-drink-large|14154|e~|Energy drink (large can)|43 0.5 0 10.2|can=500|Monster;Monster Energy;Relentless;Rockstar|drink
f_energy-drink-sugar-free|14156|e|Energy drink, sugar-free|5 0.3 0.1 0.7|can=250;large can=500|sugar-free Red Bull;diet energy drink|drink
f_energy-drink-large-sugar-free|14156|e~|Energy drink, sugar-free (large can)|5 0.3 0.1 0.7|can=500|Monster Ultra;Monster Zero;white Monster|drink
f_sports-drink|14460|e|Sports drink|26 0 0 6.4|bottle=500|Lucozade;Gatorade;Powerade;isotonic drink;Lucozade Sport;Lucozade Energy;Lucozade orange|drink
f_mate-soda|14149|e~|Mate soda|20 0 0 5.2|bottle=500|Club-Mate|drink
f_chocolate-milk|01103|c|Chocolate milk|76 3 1.9 12.1|bottle=400;glass=250|Nesquik;flavoured milk;Yazoo;strawberry milk;Frijj;Müllermilch|drink
f_milkshake|01111|e|Milkshake|112 3.9 3 17.8|medium=350;small=250;large=470|shake;vanilla milkshake;strawberry milkshake;banana milkshake|drink
f_milkshake-chocolate|01110|e|Milkshake, chocolate|119 3.1 2.7 21.2|medium=350;small=250;large=470|chocolate shake|drink
f_protein-shake-water||e~|Protein shake with water|32 7.1 0.1 0.6|shake=330|whey shake;protein drink;protein shake;whey protein shake|drink
f_protein-shake-milk||e~|Protein shake with milk|77 10.1 1.9 4.9|shake=330|protein smoothie;chocolate protein shake|drink
f_meal-replacement-shake|14632|e~|Meal replacement shake|101 3.5 3.1 14.7|bottle=500;glass=250|Huel;SlimFast;Yfood|drink
f_yoghurt-drink||e~|Yoghurt drink|82 4.1 0.8 14.8|small bottle=100;glass=250|Actimel;Yakult;drinking yoghurt;probiotic drink;Yop|drink
f_ayran||e~|Ayran|37 2.1 2 2.8|cup=250|salted lassi|drink
f_lassi-mango||e~|Lassi, mango|81 2.4 2.1 13.9|glass=250||drink
f_kefir|01116|e~|Kefir|61 3.5 3.3 4.7|glass=250;small glass=150||drink
f_buttermilk|01088|e|Buttermilk|40 3.3 0.9 4.8|glass=250;tub=500||drink
f_beer|14003|c|Beer|43 0.5 0 3.6|pint=568;half pint=284;bottle=330;large bottle=500;can=440;glass=300|lager;pils;pilsner;Helles;Bier;Stella;Carling;Heineken;Budweiser;Peroni;Corona;Foster's;pint;Carlsberg;Coors;Moretti;Birra Moretti;San Miguel;Madri;Tennent's;Kronenbourg;Harp;Rockshore;Amstel;Beck's;Bud;Stella Artois;Kölsch;Desperados;lager and lime|drink
f_ale|14003|e~|Ale|43 0.5 0 3.6|pint=568;half pint=284;bottle=330;large bottle=500;can=440;glass=300|bitter;pale ale;real ale;beer;Smithwick's;John Smith's;Doom Bar;Altbier|drink
f_stout|14003|e~|Stout|43 0.5 0 3.6|pint=568;half pint=284;bottle=330;large bottle=500;can=440;glass=300|Guinness;porter;dark beer;Murphy's;Beamish|drink
f_wheat-beer|14003|e~|Wheat beer|43 0.5 0 3.6|large glass=500;bottle=500;pint=568|Weizen;Weissbier;Hefeweizen;Weizenbier|drink
f_beer-strong|14251|e|Beer, strong|58 0.9 0 0.3|pint=568;half pint=284;bottle=330;large bottle=500;can=440;glass=300|IPA;craft beer;Bock|drink
f_beer-light|14006|e|Beer, light|29 0.2 0 1.6|bottle=330;pint=568;half pint=284;large bottle=500;can=440;glass=300|Bud Light;Coors Light|drink
f_beer-alcohol-free|14305|e|Beer, alcohol-free|37 0.2 0.1 8.1|bottle=330;pint=568;half pint=284;large bottle=500;can=440;glass=300|non-alcoholic beer;zero beer;alcohol-free lager;alkoholfreies Bier;malt drink;alcohol-free stout;Guinness 0|drink
f_shandy||e~|Shandy|42 0.3 0 7|pint=568;half pint=284;bottle=330;large bottle=500;can=440;glass=300|Radler;lager shandy;bitter shandy|drink
f_cider|14248|e~|Cider|46 0.3 0 0.8|pint=568;half pint=284;bottle=330;large bottle=500;can=440;glass=300|hard cider;Strongbow;Magners;Apfelwein;apple cider;Bulmers;Thatchers;Kopparberg;Orchard Thieves;cider and black;snakebite|drink
f_red-wine|14096|c|Wine, red|85 0.1 0 2.6|glass=175;small glass=125;large glass=250;bottle=750|Merlot;Shiraz;Malbec;Cabernet Sauvignon;Rioja;Pinot Noir;Rotwein;Wein;glass of red|drink
f_white-wine|14106|c|Wine, white|82 0.1 0 2.6|glass=175;small glass=125;large glass=250;bottle=750|Chardonnay;Sauvignon Blanc;Pinot Grigio;Riesling;Weißwein;glass of white;dry white wine;Sauvignon|drink
f_wine-rose|14253|e|Wine, rosé|83 0.4 0 3.8|glass=175;small glass=125;large glass=250;bottle=750|rosé|drink
f_sparkling-wine|14106|e~|Sparkling wine|82 0.1 0 2.6|glass=125;bottle=750|Prosecco;Champagne;Cava;Sekt|drink
f_wine-spritzer||e~|Wine spritzer|41 0 0 1.3|glass=250|Weinschorle|drink
f_mulled-wine||e~|Mulled wine|104 0.1 0 10.6|mug=200|Glühwein;sangria|drink
f_port|14057|e|Port|160 0.2 0 13.7|glass=60|dessert wine;sherry;vermouth|drink
f_sake|43479|e|Sake|134 0.5 0 5|glass=90|rice wine|drink
f_whisky|14052|e|Whisky|250 0 0 0.1|shot=25;large shot=40;double=50|Scotch;Jack Daniel's;single malt;Jameson;bourbon whisky|drink
f_vodka|14051|e|Vodka|231 0 0 0|shot=25;large shot=40;double=50||drink
f_rum|14050|e|Rum|231 0 0 0|shot=25;large shot=40;double=50|Bacardi;Captain Morgan|drink
f_gin|14049|e|Gin|263 0 0 0|shot=25;large shot=40;double=50||drink
f_spirits|14037|e|Spirits|231 0 0 0|shot=25;large shot=40;double=50|brandy;cognac;tequila;schnapps;Korn;ouzo;raki;grappa;liquor|drink
f_liqueur|14414|e~|Liqueur|336 0.1 0.3 46.8|shot=25;large shot=40;double=50|amaretto;Jägermeister;sambuca;limoncello;Southern Comfort;Malibu|drink
f_cream-liqueur|14415|e|Cream liqueur|327 2.8 15.7 20.9|glass=50;shot=25|Baileys;Irish cream|drink
f_gin-tonic||e~|Gin and tonic|83 0 0 6.6|glass=200;double=200|G&T;vodka tonic;vodka and tonic|drink
f_spirit-cola||e~|Spirit with cola|80 0 0.2 8.3|glass=250;double=250|rum and Coke;vodka and Coke;whisky and Coke;vodka lemonade;vodka cranberry;vodka orange;spirit and mixer;Jack and Coke;JD and Coke;Jack Daniel's and Coke;Bacardi and Coke;brandy and Coke;vodka and lemonade;vodka and orange;gin and lemonade;vodka and Red Bull;whisky and ginger|drink
f_spirit-diet-mixer||e~|Spirit with diet mixer|48 0.1 0 0.2|glass=250;double=250|vodka soda;vodka and Diet Coke;gin and slimline tonic;hard seltzer;gin and slimline;vodka and soda;rum and Diet Coke;whisky and Diet Coke|drink
f_cocktail|14010|e~|Cocktail|186 0.1 0.1 6.9|glass=120|margarita;mojito;daiquiri;martini;caipirinha;negroni;bloody Mary;cosmopolitan;old fashioned|drink
f_spritz||e~|Spritz|93 0 0 9.6|glass=181|Aperol spritz;Hugo;Pimm's|drink
f_pina-colada|14017|e|Piña colada|174 0.4 1.9 22.7|glass=200||drink
f_alcopop|14239|e|Alcopop|68 0 0 10.1|bottle=275|hard lemonade;WKD;Smirnoff Ice|drink
f_apple|09003|c|Apple, raw|52 0.3 0.2 13.8|medium=180;small=150;large=220;slice=20|fruit;green apple;red apple;Granny Smith;Gala;Pink Lady;Braeburn;Apfel;Äpfel|fruit
f_banana|09040|c|Banana|89 1.1 0.3 22.8|medium=118;small=100;large=136|fruit;Banane;Bananen|fruit
f_orange|09200|c|Orange|47 0.9 0.1 11.8|medium=130;small=95;large=185|fruit;blood orange;Apfelsine;Orangen|fruit
f_tangerine|09218|e|Tangerine|53 0.8 0.3 13.3|medium=88;small=75;large=120|mandarin;satsuma;fruit;mandarin orange;Mandarine;Mandarinen|fruit
f_clementine|09433|e|Clementine|47 0.9 0.2 12|medium=74|easy peeler|fruit
f_pear|09252|e|Pear|57 0.4 0.1 15.2|medium=178;small=148;large=230|fruit;Birne;Birnen|fruit
f_grapes|09132|c|Grapes|69 0.7 0.2 18.1|handful=80;bunch=150;punnet=500;grape=5|red grapes;green grapes;fruit;Trauben;Weintrauben|fruit
f_strawberries|09316|c|Strawberries|32 0.7 0.3 7.7|handful=80;bowl=150;punnet=250;strawberry=12|Erdbeeren|fruit
f_blueberries|09050|e|Blueberries|57 0.7 0.3 14.5|handful=80;bowl=150;punnet=250;blueberry=1.5|berries;Heidelbeeren;Blaubeeren|fruit
f_raspberries|09302|e|Raspberries|52 1.2 0.7 11.9|handful=80;bowl=150;punnet=250;raspberry=4|berries;Himbeeren|fruit
f_blackberries|09042|e|Blackberries|43 1.4 0.5 9.6|handful=80;bowl=150;punnet=250;blackberry=5|berries|fruit
f_berries||c~|Berries, mixed|46 1 0.4 10.9|handful=80;bowl=150;punnet=250|frozen berries;summer fruits;forest fruits;Beeren|fruit
f_fruit-salad||c~|Fruit salad|50 0.7 0.2 13|bowl=200;pot=150|mixed fruit;fresh fruit;fruit pot;fruit cup;Obstsalat;fruit bowl;bowl of fruit;chopped fruit;Obst|fruit
f_strawberries-cream||e~|Strawberries and cream|65 1.2 4.3 6.7|bowl=190|berries with cream|fruit
f_cherries|09070|e|Cherries|63 1.1 0.2 16|handful=80;bowl=150;punnet=250;cherry=8||fruit
f_blackcurrants|09083|e|Blackcurrants|63 1.4 0.4 15.4|handful=80;bowl=150;punnet=250||fruit
f_redcurrants|09084|e|Redcurrants|56 1.4 0.2 13.8|handful=80;bowl=150;punnet=250||fruit
f_gooseberries|09107|e|Gooseberries|44 0.9 0.6 10.2|handful=80;bowl=150;punnet=250||fruit
f_cranberries|09078|e|Cranberries|46 0.5 0.1 12|handful=80;bowl=150;punnet=250||fruit
f_peach|09236|e|Peach|39 0.9 0.3 9.5|medium=150;small=130;large=175|Pfirsich|fruit
f_nectarine|09191|e|Nectarine|44 1.1 0.3 10.6|medium=142||fruit
f_plum|09279|e|Plum|46 0.7 0.3 11.4|medium=66||fruit
f_apricot|09021|e|Apricot|48 1.4 0.4 11.1|medium=35||fruit
f_kiwi|09148|e|Kiwi|61 1.1 0.5 14.7|medium=70|kiwi fruit|fruit
f_mango|09176|e|Mango|60 0.8 0.4 15|serving=150;whole=200;slice=40||fruit
f_pineapple|09266|e|Pineapple|50 0.5 0.1 13.1|slice=85;bowl=165;chunk=15;whole=800;can=260;ring=40|pineapple chunks|fruit
f_melon|09181|e|Melon|34 0.8 0.2 8.2|slice=150;bowl=180;whole=600|cantaloupe;galia melon|fruit
f_honeydew-melon|09184|e|Honeydew melon|36 0.5 0.1 9.1|slice=150;bowl=180;whole=800||fruit
f_watermelon|09326|e|Watermelon|30 0.6 0.2 7.6|slice=280;bowl=150||fruit
f_grapefruit|09112|e|Grapefruit|42 0.8 0.1 10.7|half=125;whole=250||fruit
f_lemon|09150|e|Lemon|29 1.1 0.3 9.3|medium=58;slice=8||fruit
f_lime|09159|e|Lime|30 0.7 0.2 10.5|medium=67;wedge=8||fruit
f_lemon-juice|09152|e|Lemon juice|22 0.4 0.2 6.9|tablespoon=15;teaspoon=5|lime juice|fruit
f_pomegranate|09286|e|Pomegranate|83 1.7 1.2 18.7|serving=80;whole=170;tablespoon=12|pomegranate seeds|fruit
f_papaya|09226|e|Papaya|43 0.5 0.3 10.8|serving=150|pawpaw|fruit
f_passion-fruit|09231|e|Passion fruit|97 2.2 0.7 23.4|medium=18||fruit
f_fig|09089|e|Fig|74 0.8 0.3 19.2|medium=50||fruit
f_persimmon|09263|e|Persimmon|70 0.6 0.2 18.6|medium=168|kaki;sharon fruit|fruit
f_lychees|09164|e|Lychees|66 0.8 0.4 16.5|handful=80;lychee=10||fruit
f_guava|09139|e|Guava|68 2.6 1 14.3|medium=55||fruit
f_jackfruit|09144|e|Jackfruit|95 1.7 0.6 23.3|serving=150||fruit
f_dragon-fruit|09287|e~|Dragon fruit|41 0.7 0.5 9.6|serving=150|pitaya;prickly pear|fruit
f_avocado|09037|c|Avocado|160 2 14.7 8.5|half=70;whole=140;slice=15|smashed avocado|fruit
f_coconut|12104|e|Coconut|354 3.3 33.5 15.2|piece=45||fruit
f_plantain-fried|09447|e|Plantain, fried|236 1.4 7.5 40.8|serving=150;small serving=80;large serving=250;tablespoon=35||fruit
f_rhubarb-stewed|09310|e|Rhubarb, stewed|116 0.4 0.1 31.2|serving=150;small serving=80;large serving=250;tablespoon=35||fruit
f_apple-sauce|09020|e|Apple sauce|68 0.2 0.2 17.5|serving=120;tablespoon=20|stewed apple;apple purée;fruit compote;Apfelmus|fruit
f_peaches-canned|09238|e|Peaches, canned|44 0.6 0 11.6|serving=125;can=410||fruit
f_fruit-cocktail-canned|09097|e|Fruit cocktail, canned|46 0.5 0 11.9|serving=125;can=410|canned fruit|fruit
f_raisins|09298|e|Raisins|299 3.1 0.5 79.2|handful=30;tablespoon=15;small box=14|sultanas;currants|fruit
f_dates|09087|e|Dates|282 2.5 0.4 75|handful=30;date=7||fruit
f_dates-medjool|09421|e|Dates, Medjool|277 1.8 0.2 75|date=24||fruit
f_dried-apricots|09032|e|Apricots, dried|241 3.4 0.5 62.6|handful=30;tablespoon=15;apricot=8||fruit
f_prunes|09291|e|Prunes|240 2.2 0.4 63.9|handful=30;tablespoon=15;prune=10|dried plums|fruit
f_figs-dried|09094|e|Figs, dried|249 3.3 0.9 63.9|handful=30;tablespoon=15;fig=20||fruit
f_cranberries-dried|09079|e|Cranberries, dried|308 0.2 1.1 82.8|handful=30;tablespoon=15|craisins|fruit
f_mango-dried|09178|e|Mango, dried|319 2.5 1.2 78.6|handful=30;tablespoon=15||fruit
f_apple-rings-dried|09011|e|Apple rings, dried|243 0.9 0.3 65.9|handful=30;tablespoon=15|apple crisps|fruit
f_goji-berries|09110|e|Goji berries|349 14.3 0.4 77.1|handful=30;tablespoon=15||fruit
f_dried-fruit-mixed||e~|Dried fruit, mixed|280 3 0.5 74|handful=30;tablespoon=15||fruit
f_banana-chips|19400|e|Banana chips|519 2.3 33.6 58.4|handful=30;tablespoon=15||fruit
f_nuts-mixed|12135|c|Nuts, mixed|607 19.5 53.5 22.4|handful=30;small bag=50;tablespoon=10|Nüsse;roasted nuts;salted nuts|fruit
f_almonds|12061|c|Almonds|579 21.2 49.9 21.6|handful=30;small bag=50;tablespoon=10;almond=1.2|nuts;flaked almonds;ground almonds;almond flour|fruit
f_peanuts|16090|c|Peanuts, salted|587 24.4 49.7 21.3|handful=30;small bag=50;tablespoon=10;peanut=1|nuts;dry roasted peanuts;Erdnüsse;honey roasted peanuts;KP nuts|fruit
f_peanuts-unsalted|16390|e|Peanuts, unsalted|587 24.4 49.7 21.3|handful=30;small bag=50;tablespoon=10;peanut=1|monkey nuts|fruit
f_cashews|12085|e|Cashews|574 15.3 46.4 32.7|handful=30;small bag=50;tablespoon=10;cashew=1.6|cashew nuts|fruit
f_walnuts|12155|e|Walnuts|654 15.2 65.2 13.7|handful=30;small bag=50;tablespoon=10;walnut=4|nuts|fruit
f_hazelnuts|12120|e|Hazelnuts|628 15 60.8 16.7|handful=30;small bag=50;tablespoon=10;hazelnut=1.4|nuts|fruit
f_pistachios|12652|e|Pistachios|569 21.1 45.8 27.6|handful=30;small bag=50;tablespoon=10;pistachio=1|pistachio nuts|fruit
f_pecans|12142|e|Pecans|691 9.2 72 13.9|handful=30;small bag=50;tablespoon=10;pecan=3|pecan nuts|fruit
f_brazil-nuts|12078|e|Brazil nuts|659 14.3 67.1 11.7|handful=30;small bag=50;tablespoon=10;nut=5||fruit
f_macadamia-nuts|12132|e|Macadamia nuts|718 7.8 76.1 13.4|handful=30;small bag=50;tablespoon=10;nut=2.5||fruit
f_pine-nuts|12147|e|Pine nuts|673 13.7 68.4 13.1|tablespoon=10;teaspoon=4;handful=30||fruit
f_chestnuts-roasted|12167|e|Chestnuts, roasted|245 3.2 2.2 53|handful=50;chestnut=8||fruit
f_trail-mix|19059|e|Trail mix|462 13.8 29.4 44.9|handful=30;small bag=50;tablespoon=10|fruit and nut mix;nuts and raisins;Studentenfutter;fruit and nuts|fruit
f_seeds-mixed||e~|Seeds, mixed|563 21.8 48.1 20.8|tablespoon=10;teaspoon=4;handful=30||fruit
f_pumpkin-seeds|12014|e|Pumpkin seeds|559 30.2 49.1 10.7|tablespoon=10;teaspoon=4;handful=30|pepitas|fruit
f_sunflower-seeds|12036|e|Sunflower seeds|584 20.8 51.5 20|tablespoon=10;teaspoon=4;handful=30||fruit
f_chia|12006|e|Chia seeds|486 16.5 30.7 42.1|tablespoon=10;teaspoon=4;handful=30|chia|fruit
f_linseed|12220|e|Linseed|534 18.3 42.2 28.9|tablespoon=10;teaspoon=4;handful=30|flaxseed;flax seeds;ground flaxseed|fruit
f_sesame-seeds|12023|e|Sesame seeds|573 17.7 49.7 23.5|tablespoon=10;teaspoon=4;handful=30||fruit
f_hemp-seeds|12012|e|Hemp seeds|553 31.6 48.8 8.7|tablespoon=10;teaspoon=4;handful=30|hemp hearts|fruit
f_coconut-desiccated|12108|e|Coconut, desiccated|660 6.9 64.5 23.7|tablespoon=10;teaspoon=4;handful=30|coconut flakes|fruit
f_pb|16098|c|Peanut butter|598 22.2 51.4 22.3|tablespoon=16;teaspoon=6|PB;crunchy peanut butter;smooth peanut butter|topping
f_almond-butter|12195|e|Almond butter|614 21 55.5 18.8|tablespoon=16;teaspoon=6|nut butter;cashew butter;sunflower seed butter;seed butter|topping
f_tahini|12166|e|Tahini|595 17 53.8 21.2|tablespoon=15;teaspoon=5;sachet=10|sesame paste|topping
f_veg|11584|c|Vegetables, mixed|65 2.9 0.2 13.1|serving=80;large serving=160;tablespoon=30|steamed vegetables;boiled vegetables;frozen vegetables;peas and carrots;Gemüse|vegetable
f_roast-veg||e~|Vegetables, roasted|78 1.3 5.3 7.3|serving=150;small serving=80;large serving=250;tablespoon=35|Mediterranean vegetables;grilled vegetables;roasted root vegetables|vegetable
f_stir-veg||e~|Vegetables, stir-fried|77 2.5 4.8 7.5|serving=200;large serving=350|vegetable stir fry;sautéed vegetables|vegetable
f_vegetable-sticks||e~|Vegetable sticks|26 0.8 0.2 5.6|serving=80;large serving=160;tablespoon=30|crudités;raw vegetables|vegetable
f_ratatouille||e~|Ratatouille|61 1.2 4.2 5.7|serving=150;small serving=80;large serving=250;tablespoon=35||vegetable
f_tomato|11529|c|Tomato|18 0.9 0.2 3.9|medium=120;small=90;large=180;slice=20|Tomate;Tomaten|vegetable
f_cherry-tomatoes|11529|e~|Cherry tomatoes|18 0.9 0.2 3.9|handful=85;tomato=17|baby tomatoes;plum tomatoes|vegetable
f_tomato-grilled|11530|e|Tomato, grilled|18 1 0.1 4|medium=85|roasted tomatoes;fried tomato|vegetable
f_canned-tomatoes|11531|e|Tomatoes, canned|16 0.8 0.3 3.5|half can=200;can=400|chopped tomatoes;passata|vegetable
f_tomatoes-sun-dried|11956|e|Tomatoes, sun-dried|213 5.1 14.1 23.3|serving=25;piece=5||vegetable
f_cucumber|11205|c|Cucumber|15 0.7 0.1 3.6|serving=80;slice=7;whole=300|Gurke|vegetable
f_carrot|11124|c|Carrots, raw|41 0.9 0.2 9.6|medium=60;serving=80;stick=8|carrot sticks;baby carrots;Karotte;Möhre;Karotten;Möhren|vegetable
f_carrots|11125|e|Carrots, cooked|35 0.8 0.2 8.2|serving=80;large serving=160;tablespoon=30|boiled carrots;roasted carrots;carrot and swede mash;carrot and parsnip mash|vegetable
f_broccoli|11091|c|Broccoli|35 2.4 0.4 7.2|serving=80;large serving=160;tablespoon=30;floret=15|tenderstem;broccolini;Brokkoli|vegetable
f_cauliflower|11136|e|Cauliflower|23 1.8 0.5 4.1|serving=80;large serving=160;tablespoon=30|cauliflower rice;Blumenkohl|vegetable
f_peas|11313|c|Peas|78 5.2 0.3 14.3|serving=80;large serving=160;tablespoon=30;can=180|garden peas;green peas;petits pois;Erbsen|vegetable
f_mushy-peas||e~|Mushy peas|90 6.4 0.3 16.1|serving=120;can=300;pot=120|pease pudding;marrowfat peas|vegetable
f_mangetout|11301|e|Mangetout|42 3.3 0.2 7.1|serving=80;large serving=160;tablespoon=30|sugar snap peas;snow peas;snap peas|vegetable
f_green-beans|11053|e|Green beans|35 1.9 0.3 7.9|serving=80;large serving=160;tablespoon=30|runner beans;French beans;string beans;Bohnen|vegetable
f_broad-beans|11089|e|Broad beans|62 4.8 0.5 10.1|serving=80;large serving=160;tablespoon=30|fava beans|vegetable
f_edamame|11212|e|Edamame|121 11.9 5.2 8.9|serving=80;large serving=160;tablespoon=30|soya beans;edamame beans|vegetable
f_sweetcorn|11172|e|Sweetcorn|67 2.3 1.2 14.3|serving=80;large serving=160;tablespoon=30;small can=140|corn;baby corn;Mais|vegetable
f_corn-on-the-cob|11168|e|Corn on the cob|96 3.4 1.5 21|cob=100||vegetable
f_spinach|11457|e|Spinach, raw|23 2.9 0.4 3.6|handful=30;bowl=80|baby spinach|vegetable
f_cooked-spinach|11458|e|Spinach, cooked|23 3 0.3 3.8|serving=80;large serving=160;tablespoon=30|wilted spinach;Spinat|vegetable
f_spinach-creamed||e~|Spinach, creamed|48 3 3.1 3.6|serving=150;small serving=80;large serving=250;tablespoon=35|Rahmspinat|vegetable
f_kale|11234|e|Kale|28 1.9 0.4 5.6|serving=80;large serving=160;tablespoon=30|cavolo nero;Grünkohl|vegetable
f_greens|11162|e|Greens, cooked|33 2.7 0.7 5.7|serving=80;large serving=160;tablespoon=30|spring greens;collard greens;green vegetables|vegetable
f_chard|11148|e|Chard|20 1.9 0.1 4.1|serving=80;large serving=160;tablespoon=30|Swiss chard|vegetable
f_cabbage|11110|e|Cabbage, cooked|23 1.3 0.1 5.5|serving=80;large serving=160;tablespoon=30|savoy cabbage;Kohl|vegetable
f_raw-cabbage|11109|e|Cabbage, raw|25 1.3 0.1 5.8|serving=80;large serving=160;tablespoon=30|white cabbage|vegetable
f_red-cabbage-braised||e~|Red cabbage, braised|60 1.2 1.7 11.6|serving=150;small serving=80;large serving=250;tablespoon=35|Rotkohl|vegetable
f_pak-choi|11117|e|Pak choi|12 1.6 0.2 1.8|serving=80;large serving=160;tablespoon=30|bok choy;Chinese cabbage|vegetable
f_brussels-sprouts|11099|e|Brussels sprouts|36 2.6 0.5 7.1|serving=80;large serving=160;tablespoon=30;sprout=15|sprouts|vegetable
f_sauerkraut|11439|e|Sauerkraut|19 0.9 0.1 4.3|serving=80;large serving=160;tablespoon=30||vegetable
f_kimchi|11118|e|Kimchi|15 1.1 0.5 2.4|serving=50;tablespoon=15||vegetable
f_lettuce|11252|c|Lettuce|14 0.9 0.1 3|handful=30;bowl=80;leaf=10|iceberg;romaine;cos;little gem|vegetable
f_rocket|11959|e|Rocket|25 2.6 0.7 3.7|handful=30;bowl=80|arugula;rucola|vegetable
f_watercress|11591|e|Watercress|11 2.3 0.1 1.3|handful=30;bowl=80|cress;microgreens;alfalfa|vegetable
f_chicory|11151|e|Chicory|17 0.9 0.1 4|serving=80;large serving=160;tablespoon=30|endive;radicchio|vegetable
f_onion|11282|c|Onion, raw|40 1.1 0.1 9.3|medium=110;slice=14;tablespoon=10|red onion;shallot;Zwiebel;Zwiebeln|vegetable
f_fried-onions|11286|e|Onions, fried|132 1 10.8 7.9|serving=40;tablespoon=15|cooked onions;caramelised onions|vegetable
f_spring-onion|11291|e|Spring onion|32 1.8 0.2 7.3|medium=15|scallion;green onion|vegetable
f_leek|11247|e|Leek|31 0.8 0.2 7.6|serving=80;large serving=160;tablespoon=30||vegetable
f_garlic|11215|e|Garlic|149 6.4 0.5 33.1|clove=3|garlic clove|vegetable
f_ginger|11216|e|Ginger|80 1.8 0.8 17.8|teaspoon=2;piece=10||vegetable
f_pepper|11821|e|Pepper, sweet|31 1 0.3 6|half=60;medium=120|bell pepper;red pepper;green pepper;yellow pepper;capsicum;Paprika|vegetable
f_peppers-fried|11921|e|Peppers, fried|133 1 12.8 6.6|serving=80;large serving=160;tablespoon=30|roasted peppers|vegetable
f_chilli-pepper|11979|e|Chilli pepper|29 0.9 0.4 6.5|piece=14|jalapeños|vegetable
f_mushrooms|11260|c|Mushrooms|22 3.1 0.3 3.3|serving=80;large serving=160;tablespoon=30;mushroom=18|button mushrooms;chestnut mushrooms;portobello;Champignons;Pilze|vegetable
f_fried-mushrooms||e~|Mushrooms, fried|93 4.2 7.7 4.4|serving=80;large serving=160;tablespoon=30|garlic mushrooms;sautéed mushrooms|vegetable
f_mushrooms-stuffed||e~|Mushrooms, stuffed|160 7.3 10.4 10.9|serving=160;mushroom=40||vegetable
f_courgette|11478|e|Courgette|15 1.1 0.4 2.7|serving=80;large serving=160;tablespoon=30|marrow;courgetti;courgette noodles;zoodles|vegetable
f_aubergine|11210|e|Aubergine|35 0.8 0.2 8.7|serving=80;large serving=160;tablespoon=30||vegetable
f_asparagus|11012|e|Asparagus|22 2.4 0.2 4.1|serving=80;large serving=160;tablespoon=30;spear=15|Spargel|vegetable
f_celery|11143|e|Celery|16 0.7 0.2 3|stick=40|celery sticks|vegetable
f_celeriac|11142|e|Celeriac|27 1 0.2 5.9|serving=80;large serving=160;tablespoon=30||vegetable
f_fennel|11957|e|Fennel|31 1.2 0.2 7.3|serving=80;large serving=160;tablespoon=30||vegetable
f_beetroot|11081|e|Beetroot|44 1.7 0.2 10|serving=80;large serving=160;tablespoon=30;whole=50|beets;Rote Bete|vegetable
f_radishes|11429|e|Radishes|16 0.7 0.1 3.4|handful=50;radish=5||vegetable
f_kohlrabi|11241|e|Kohlrabi|27 1.7 0.1 6.2|serving=80;large serving=160;tablespoon=30||vegetable
f_parsnips|11299|e|Parsnips|71 1.3 0.3 17|serving=80;large serving=160;tablespoon=30|honey roast parsnips|vegetable
f_swede|11436|e|Swede|30 0.9 0.2 6.8|serving=80;large serving=160;tablespoon=30|rutabaga;neeps;swede mash|vegetable
f_turnip|11565|e|Turnip|22 0.7 0.1 5.1|serving=80;large serving=160;tablespoon=30||vegetable
f_butternut-squash|11486|e|Butternut squash|40 0.9 0.1 10.5|serving=80;large serving=160;tablespoon=30|squash|vegetable
f_pumpkin|11423|e|Pumpkin|20 0.7 0.1 4.9|serving=80;large serving=160;tablespoon=30|Kürbis|vegetable
f_okra|11279|e|Okra|22 1.9 0.2 4.5|serving=80;large serving=160;tablespoon=30||vegetable
f_artichoke|11008|e|Artichoke|53 2.9 0.3 12|serving=80;large serving=160;tablespoon=30|artichoke hearts|vegetable
f_bean-sprouts|11043|e|Bean sprouts|30 3 0.2 5.9|serving=80;large serving=160;tablespoon=30||vegetable
f_water-chestnuts|11590|e|Water chestnuts|50 0.9 0.1 12.3|serving=80;large serving=160;tablespoon=30||vegetable
f_bamboo-shoots|11028|e|Bamboo shoots|19 1.7 0.4 3.2|serving=80;large serving=160;tablespoon=30||vegetable
f_jicama|11603|e|Jicama|38 0.7 0.1 8.8|serving=80;large serving=160;tablespoon=30||vegetable
f_vegetable-fritter||e~|Vegetable fritter|241 6.3 12.8 26.3|fritter=60|corn fritter;courgette fritter;vegetable tempura|vegetable
f_seaweed|11669|e|Seaweed|45 3 0.6 9.1|serving=10|nori;wakame|vegetable
f_herbs-fresh|11297|e~|Herbs, fresh|36 3 0.8 6.3|tablespoon=4|parsley;basil;coriander;cilantro;chives;mint|vegetable
f_olives|09195|e|Olives, green|145 1 15.3 3.8|handful=30;olive=4||vegetable
f_olives-black|09193|e|Olives, black|115 0.8 10.7 6.3|handful=30;olive=4|kalamata olives|vegetable
f_gherkin|11937|e|Gherkin|12 0.5 0.3 2.4|medium=35|dill pickle;pickled cucumber;cornichons;pickled onion;pickled vegetables;Gewürzgurke|vegetable
f_potatoes|11367|c|Potatoes, boiled|86 1.7 0.1 20|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30;medium=130|Kartoffeln;Salzkartoffeln;Kartoffel
f_potatoes-raw|11352|e|Potatoes, raw|77 2.1 0.1 17.5|medium=170|
f_new-potatoes|11365|e|New potatoes|87 1.9 0.1 20.1|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30;potato=40|baby potatoes;Pellkartoffeln
f_mash|11934|c|Mashed potato|113 1.9 4.2 16.8|serving=200;small serving=120;large serving=300;scoop=60|mash;Kartoffelpüree;champ;colcannon;Kartoffelbrei;creamed potatoes;cheesy mash
f_jacket|11674|e|Jacket potato|93 2.5 0.1 21.2|medium=200;small=140;large=300|baked potato;Ofenkartoffel;jacket
f_roasties||e~|Roast potatoes|158 2.6 7.1 21.9|serving=200;potato=50|roasties
f_fried-potatoes||e~|Potatoes, fried|160 1.9 7.6 21.8|serving=200;large serving=300|sauté potatoes;home fries;Bratkartoffeln;patatas bravas
f_fries|21138|c|Chips (French fries)|312 3.4 14.7 41.4|medium=117;small=71;large=154;chip=4|fries;French fries;Pommes;Pommes frites;McDonald's fries;curly fries;skinny fries;frites;peri-peri chips;Pommes rot weiß
f_chips||e~|Chips, chip shop|229 3.3 12.1 28|serving=250;small serving=165;large serving=400|chippy chips;thick-cut chips;chunky chips;bag of chips;chipper chips;portion of chips;salt and pepper chips;chips with salt and vinegar
f_oven-chips|11403|e|Oven chips|158 2.8 5.5 25.6|serving=165;large serving=250|oven fries;air fryer chips;oven-baked chips
f_potato-wedges||e~|Potato wedges|157 2.7 6.4 23|serving=180;wedge=25|wedges
f_hash-brown|21026|e|Hash browns|272 2.6 17 28.9|piece=55|rösti;tater tots;potato waffle;potato scallop;potato fritter
f_potato-croquettes||e~|Potato croquettes|218 3.1 12.6 23.1|serving=120;croquette=30|Kroketten;croquettes;potato smiles;smiley faces
f_potato-pancakes|11672|e|Potato pancakes|268 6.1 14.8 27.8|piece=60|Kartoffelpuffer;Reibekuchen;latkes;boxty;potato cake;potato scone;potato bread;potato farl
f_potato-gratin|11373|e|Potato gratin|132 5.1 7.6 11.3|serving=200|dauphinoise potatoes;potato bake;scalloped potatoes;cheese and potato bake
f_potato-dumplings||e~|Potato dumplings|119 2.3 0.1 27.6|dumpling=90|Klöße;Knödel
f_sweet-potato|11508|e|Sweet potato|90 2 0.2 20.7|medium=130;large=180|yam;sweet potato mash
f_sweet-potato-raw|11507|e|Sweet potato, raw|86 1.6 0.1 20.1|medium=170|
f_sweet-potato-fries||e~|Sweet potato fries|211 2.2 10.1 28.7|serving=140|sweet potato chips;sweet potato wedges
f_cassava|11134|e|Cassava|160 1.4 0.3 38.1|serving=150;small serving=80;large serving=250;tablespoon=35|yuca
f_beans|16006|c|Baked beans|94 4.8 0.4 21.1|half can=205;can=410;tablespoon=40;serving=135;small can=205;large can=410|beans;Heinz beans|protein
f_kidney-beans|16145|e|Kidney beans|124 8 1.1 21.5|serving=120;tablespoon=30;can=240|red beans;beans|protein
f_black-beans|16015|e|Black beans|132 8.9 0.5 23.7|serving=120;tablespoon=30||protein
f_white-beans|16051|e|White beans|114 7.3 0.3 21.2|serving=120;tablespoon=30|cannellini beans;haricot beans;butter beans;mixed beans|protein
f_pinto-beans|16043|e|Pinto beans|143 9 0.7 26.2|serving=120;tablespoon=30|borlotti beans|protein
f_black-eyed-beans|16063|e|Black-eyed beans|116 7.7 0.5 20.8|serving=120;tablespoon=30|black-eyed peas|protein
f_refried-beans|16103|e|Refried beans|90 5 2 13.6|serving=120;tablespoon=30||protein
f_chickpeas|16358|e|Chickpeas|139 7.1 2.8 22.5|serving=120;tablespoon=30;can=240|garbanzo beans|protein
f_lentils|16070|e|Lentils|116 9 0.4 20.1|serving=150;small serving=80;large serving=250;tablespoon=35|red lentils;green lentils;Linsen|protein
f_lentils-dry|16069|e|Lentils, dry|352 24.6 1.1 63.4|serving=50|uncooked lentils;dried lentils;dry red lentils;dry green lentils|protein
f_hummus|16158|e|Hummus|166 7.9 9.6 14.3|serving=50;tablespoon=20;pot=200|red pepper hummus|protein
f_falafel|16138|e|Falafel|333 13.3 17.8 31.8|serving=85;piece=17||protein
f_tofu|16426|e|Tofu|144 17.3 8.7 2.8|serving=100|bean curd;tofu scramble|protein
f_tofu-fried|16129|e|Tofu, fried|270 18.8 20.2 8.9|serving=100||protein
f_tempeh|16174|e|Tempeh|195 19.9 11.4 7.6|serving=100||protein
f_meat-free-pieces|43128|e~|Meat-free pieces|224 23.6 12.7 3.6|serving=100|vegan chicken;seitan;soya mince;vegetarian mince|protein
f_mycoprotein|16159|e~|Mycoprotein pieces|83 10 5.3 1.2|serving=100|Quorn;Quorn mince;Quorn pieces;Quorn fillet|protein
f_vegetarian-sausage|16107|e|Vegetarian sausage|255 20.3 18.2 8.1|sausage=50|vegan sausage;veggie sausage;Quorn sausage;Linda McCartney sausage|protein
f_vegetarian-nuggets|43410|e|Vegetarian nuggets|234 21.3 12.8 8.5|serving=100;nugget=20|vegan nuggets;vegetarian schnitzel;Quorn nuggets|protein
f_nut-roast|43137|e~|Nut roast|197 21 9 8|slice=120|vegetarian meatloaf;nut loaf;lentil loaf|protein
f_salad||c~|Salad, mixed, no dressing|15 0.8 0.1 3.4|serving=120;bowl=200;large bowl=300|side salad;green salad;garden salad;salad leaves;mixed leaves;mixed greens;Salat;gemischter Salat;Beilagensalat;leaves
f_salad-dressing||e~|Salad with dressing|77 0.7 7.3 3.3|serving=140;bowl=230|side salad with dressing;house salad;spinach salad;kale salad;rocket salad
f_caesar||e~|Caesar salad|167 4.2 13.2 8.4|bowl=175|
f_chicken-caesar-salad||e~|Chicken Caesar salad|166 13.9 9.7 5.4|bowl=275|
f_chicken-salad||c~|Chicken salad|96 11.5 4.6 2.2|bowl=310|grilled chicken salad;turkey salad;lettuce wrap
f_tuna-salad||e~|Tuna salad|74 7 4.4 2.2|bowl=315|salade niçoise
f_salmon-salad||e~|Salmon salad|102 8 6.8 2.2|bowl=295|mackerel salad
f_prawn-salad||e~|Prawn salad|65 8.1 2.8 2.4|bowl=285|seafood salad
f_ham-salad||e~|Ham salad|89 5.8 6 3.1|bowl=305|chef's salad
f_egg-salad||e~|Egg salad|85 4.8 6.2 2.6|bowl=295|boiled egg salad
f_beef-salad||e~|Beef salad|101 10.6 5.5 2.2|bowl=295|steak salad
f_cobb-salad||e~|Cobb salad|149 11.2 10.4 2.9|bowl=395|
f_greek-salad||e~|Greek salad|109 3.2 9.4 4|bowl=277|feta salad
f_cheese-salad||e~|Cheese salad|100 4.3 8.3 2.7|bowl=250|goat's cheese salad;halloumi salad
f_tomato-mozzarella-salad||e~|Tomato and mozzarella salad|148 7.9 11.7 3.2|serving=240|caprese
f_avocado-salad||e~|Avocado salad|86 1.1 7.7 4.9|bowl=235|
f_tomato-salad||e~|Tomato salad|48 0.8 3.4 4.3|serving=150;small serving=80;large serving=250;tablespoon=35|tomato and cucumber salad;tomato and onion salad;Tomatensalat
f_cucumber-salad||e~|Cucumber salad|39 0.9 2.7 3.8|serving=150;small serving=80;large serving=250;tablespoon=35|Gurkensalat
f_potato-salad|11414|e|Potato salad|143 2.7 8.2 11.2|serving=150;small serving=80;large serving=250;tablespoon=35|Kartoffelsalat
f_pasta-salad||e~|Pasta salad|160 4 6.7 20.9|serving=250;small serving=150|macaroni salad;Nudelsalat;chicken pasta salad;tuna pasta salad
f_couscous-salad||e~|Couscous salad|117 2.6 4.9 15.6|serving=200|tabbouleh;bulgur salad;tabouli
f_quinoa-salad||e~|Quinoa salad|117 3.6 4.9 15.3|bowl=290|grain bowl;Buddha bowl;rice salad
f_bean-salad||e~|Bean salad|143 5.8 6 17.7|serving=150;small serving=80;large serving=250;tablespoon=35|chickpea salad;lentil salad;three bean salad
f_coleslaw|21127|e|Coleslaw|153 1 9.9 14.9|serving=80;tablespoon=30|slaw;Krautsalat
f_waldorf-salad||e~|Waldorf salad|176 1.9 15.1 10.1|serving=150;small serving=80;large serving=250;tablespoon=35|
f_sausage-salad||e~|Sausage salad|236 9.3 19.8 5|serving=200;tablespoon=30|Wurstsalat;Fleischsalat
f_semi-milk|01079|c|Milk, semi-skimmed|50 3.3 2 4.8|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|semi;reduced-fat milk;2% milk;lactose-free milk;Milch;semi-skimmed;semi milk|drink
f_milk|01077|c|Milk, whole|61 3.2 3.3 4.8|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|full-fat milk;full cream milk;Vollmilch;whole milk|drink
f_skimmed-milk|01085|c|Milk, skimmed|34 3.4 0.1 5|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|fat-free milk|drink
f_milk-1-fat|01082|e|Milk, 1% fat|42 3.4 1 5|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|low-fat milk|drink
f_oat-milk||e~|Oat milk|47 1.3 1.7 6.8|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|oat drink;Oatly;Hafermilch|drink
f_almond-milk-unsweetened|14091|e|Almond milk, unsweetened|15 0.6 1.1 0.6|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|almond drink;cashew milk;nut milk|drink
f_soya-milk|16139|e|Soya milk|43 2.6 1.5 4.9|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568|soy milk;soya drink|drink
f_rice-milk|14639|e|Rice milk|47 0.3 1 9.2|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568||drink
f_coconut-milk-drink|14171|e|Coconut milk drink|31 0.2 2.1 2.9|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568||drink
f_coconut-milk|12118|e|Coconut milk, canned|197 2 21.3 2.8|serving=100;tablespoon=15;can=400|coconut cream|drink
f_goats-milk|01106|e|Goat's milk|69 3.6 4.1 4.5|glass=250;splash=30;small glass=150;large glass=400;cup=240;pint=568||drink
f_evaporated-milk|01214|e|Evaporated milk|135 6.8 7.6 10|tablespoon=15|Kondensmilch|drink
f_condensed-milk|01095|e|Condensed milk|321 7.9 8.7 54.4|tablespoon=20||drink
f_coffee-creamer|01067|e|Coffee creamer|136 1 10 11.4|tablespoon=15|coffee whitener;Coffee-Mate|drink
f_single-cream|01050|e|Cream, single|191 3 19.1 2.8|tablespoon=15;serving=40|coffee cream;light cream;pouring cream|topping
f_cream|01053|e|Cream, whipping|340 2.8 36.1 2.7|tablespoon=15;serving=40|heavy cream;whipped cream;Sahne|topping
f_cream-double||e~|Cream, double|419 2.5 45.4 2.3|tablespoon=15;serving=40|clotted cream|topping
f_half-half|01049|e|Half and half|123 3.1 10.4 4.7|tablespoon=15||topping
f_squirty-cream|01054|e|Squirty cream|257 3.2 22.2 12.5|serving=15|spray cream|topping
f_sour-cream|01056|e|Sour cream|198 2.4 19.4 4.6|tablespoon=20|soured cream;Schmand|topping
f_creme-fraiche|01052|e~|Crème fraîche|292 2.2 30.9 3|tablespoon=20||topping
f_butter|01001|c|Butter|717 0.9 81.1 0.1|serving=10;teaspoon=5;tablespoon=14;knob=10|Lurpak;Kerrygold|topping
f_margarine|04629|e|Margarine|628 0.3 70.2 1.5|serving=10;teaspoon=5;tablespoon=14|spread;Flora;olive spread;marge;marg|topping
f_low-fat-spread|04630|e|Low-fat spread|424 0.2 47.5 0.9|serving=10;teaspoon=5|light margarine;light butter|topping
f_ghee|01003|e|Ghee|876 0.3 99.5 0|tablespoon=14;teaspoon=5|clarified butter|topping
f_lard|04002|e|Lard|900 0 100 0|tablespoon=14;teaspoon=5|dripping;Schmalz|topping
f_olive-oil|04053|c|Olive oil|884 0 100 0|tablespoon=14;teaspoon=5|extra virgin olive oil;EVOO|topping
f_oil|04582|e|Vegetable oil|884 0 100 0|tablespoon=14;teaspoon=5|rapeseed oil;canola oil;cooking oil;oil|topping
f_sunflower-oil|04506|e|Sunflower oil|884 0 100 0|tablespoon=14;teaspoon=5||topping
f_coconut-oil|04047|e|Coconut oil|892 0 99.1 0|tablespoon=14;teaspoon=5|MCT oil|topping
f_sesame-oil|04058|e|Sesame oil|884 0 100 0|tablespoon=14;teaspoon=5||topping
f_fish-oil|04589|e|Fish oil|900 0 100 0|capsule=1;teaspoon=5|cod liver oil;omega 3|topping
f_yoghurt|01116|c|Yoghurt, plain|61 3.5 3.3 4.7|pot=125;large pot=200;bowl=200;tablespoon=30|natural yoghurt;Naturjoghurt
f_fruit-yoghurt|01121|c|Yoghurt, fruit|102 4.4 1.1 19.1|pot=125;large pot=200;bowl=200;tablespoon=30|strawberry yoghurt;peach yoghurt;raspberry yoghurt;cherry yoghurt;blueberry yoghurt;Activia;Müller Corner;Fruchtjoghurt;Erdbeerjoghurt
f_yoghurt-low-fat-plain|01117|e|Yoghurt, low-fat plain|63 5.3 1.6 7|pot=125;large pot=200;bowl=200;tablespoon=30|
f_yoghurt-vanilla|01119|e|Yoghurt, vanilla|85 4.9 1.3 13.8|pot=125;large pot=200;bowl=200;tablespoon=30|
f_yoghurt-light|01184|e|Yoghurt, light|43 3.9 0.2 7.5|pot=160;tablespoon=30|diet yoghurt;fat-free yoghurt;Müllerlight;Müller Light
f_greek-yoghurt|01293|c|Greek yoghurt|97 9 5 4|pot=150;large pot=200;bowl=200;tablespoon=30|Greek-style yoghurt;Fage
f_greek-yoghurt-fat-free|01256|e|Greek yoghurt, fat-free|59 10.2 0.4 3.6|pot=150;large pot=200;bowl=200;tablespoon=30|0% Greek yoghurt;protein yoghurt;Greek yoghurt 0%
f_greek-yoghurt-fruit||e~|Greek yoghurt with fruit|82 6.7 3.7 6|bowl=210|yoghurt with berries
f_yoghurt-honey||e~|Yoghurt with honey|116 8.2 4.5 11.1|bowl=165|Greek yoghurt with honey
f_yoghurt-granola||e~|Yoghurt with granola|129 4.8 6.3 13.5|bowl=215|parfait;yoghurt with muesli;granola pot
f_skyr|01256|e~|Skyr|59 10.2 0.4 3.6|pot=150;large pot=200;bowl=200;tablespoon=30|Icelandic yoghurt
f_soya-yoghurt|43476|e~|Soya yoghurt|94 3.5 1.8 16|pot=125;large pot=200;bowl=200;tablespoon=30|vegan yoghurt;dairy-free yoghurt;Alpro;coconut yoghurt
f_quark|01014|e~|Quark, low-fat|72 10.3 0.3 6.7|serving=125;tub=250;tablespoon=30|Magerquark;curd cheese;twaróg
f_quark-herbs||e~|Quark with herbs|146 8.1 10.3 5.5|serving=100;tablespoon=30|Kräuterquark
f_fromage-frais|01284|e~|Fromage frais|103 8.2 2.6 11.9|pot=85|fruit quark;Petits Filous;Frube
f_cheddar|01009|c|Cheese, Cheddar|404 22.9 33.3 3.1|serving=30;slice=25;piece=30;tablespoon=10|cheddar;hard cheese;grated cheese;mature cheddar;Red Leicester;Käse;cheddar cheese;Double Gloucester;Cathedral City|protein
f_cheese-reduced-fat|01260|e|Cheese, reduced-fat|309 27.4 20.4 4.1|serving=30;slice=25;piece=30;tablespoon=10|light cheddar|protein
f_gouda|01022|e|Gouda|356 24.9 27.4 2.2|slice=25;serving=30;piece=30;tablespoon=10|cheese;Butterkäse|protein
f_edam|01018|e|Edam|357 25 27.8 1.4|slice=25;serving=30;piece=30;tablespoon=10|cheese;Edamer|protein
f_emmental|01040|e|Emmental|393 27 31 1.4|slice=25;serving=30;piece=30;tablespoon=10|Swiss cheese;Emmentaler;Leerdammer;Jarlsberg|protein
f_gruyere|01023|e|Gruyère|413 29.8 32.3 0.4|serving=30;slice=25;piece=30;tablespoon=10|Comté;Bergkäse;raclette cheese|protein
f_cheshire-cheese|01010|e|Cheshire cheese|387 23.4 30.6 4.8|serving=30;slice=25;piece=30;tablespoon=10|Wensleydale;Lancashire cheese|protein
f_monterey-jack|01025|e|Monterey Jack|373 24.5 30.3 0.7|serving=30;slice=25;piece=30;tablespoon=10|pepper jack cheese;Colby|protein
f_provolone|01035|e|Provolone|351 25.6 26.6 2.1|slice=25;serving=30;piece=30;tablespoon=10||protein
f_mozzarella|01026|e|Mozzarella|300 22.2 22.4 2.2|serving=30;slice=25;piece=30;tablespoon=10;ball=125|mozzarella cheese;burrata|protein
f_parmesan|01033|e|Parmesan|392 35.8 25.8 3.2|tablespoon=6;serving=20|parmesan cheese;Grana Padano;pecorino;manchego|protein
f_feta|01019|e|Feta|264 14.2 21.3 4.1|serving=30;slice=25;piece=30;tablespoon=10|feta cheese;sheep's cheese|protein
f_brie|01006|e|Brie|334 20.8 27.7 0.5|serving=30;slice=25;piece=30;tablespoon=10|brie cheese|protein
f_camembert|01007|e|Camembert|300 19.8 24.3 0.5|serving=30;slice=25;piece=30;tablespoon=10|camembert cheese|protein
f_blue-cheese|01004|e|Blue cheese|353 21.4 28.7 2.3|serving=30;slice=25;piece=30;tablespoon=10|Stilton;Gorgonzola;Roquefort|protein
f_goat-cheese|01159|e|Goat's cheese|264 18.5 21.1 0|serving=30;slice=25;piece=30;tablespoon=10|chèvre|protein
f_halloumi|01229|e~|Halloumi|310 20.4 24.3 2.5|serving=60;slice=30|grilling cheese;halloumi fries|protein
f_paneer|01228|e~|Paneer|299 18.1 23.8 3|serving=80||protein
f_cream-cheese|01017|e|Cream cheese|350 6.2 34.4 5.5|serving=30;tablespoon=15|soft cheese;Philadelphia;Boursin;Frischkäse|protein
f_cream-cheese-light|43274|e|Cream cheese, light|201 7.9 15.3 8.1|serving=30;tablespoon=15|light Philadelphia|protein
f_cottage-cheese|01012|e|Cottage cheese|98 11.1 4.3 3.4|serving=100;tablespoon=30;tub=300|Hüttenkäse|protein
f_ricotta|01036|e|Ricotta|174 11.3 13 3|serving=60;tablespoon=20||protein
f_mascarpone|01017|e~|Mascarpone|350 6.2 34.4 5.5|tablespoon=20||protein
f_cheese-slice-processed|01042|e|Cheese slice, processed|366 18.1 30.7 4.8|slice=20|American cheese;burger cheese|protein
f_cheese-spread|01048|e|Cheese spread|290 16.4 21.2 8.7|triangle=17;tablespoon=15|cheese triangle;Dairylea;Laughing Cow;Dairylea triangle|protein
f_cheese-stick|01029|e|Cheese stick|295 23.8 19.8 5.6|stick=24|string cheese;Cheestring;cheese string|protein
f_mini-cheese|01018|e~|Mini cheese|357 25 27.8 1.4|piece=20|Babybel|protein
f_egg|01129|c|Egg, boiled|155 12.6 10.6 1.1|egg=50;large egg=60|hard-boiled egg;soft-boiled egg;Ei;Eier;gekochtes Ei;gekochte Eier;dippy egg|protein
f_fried-egg|01128|c|Egg, fried|196 13.6 14.8 0.8|egg=46;large egg=55|Spiegelei;eggs over easy;sunny side up;Spiegeleier|protein
f_scrambled|01132|c|Eggs, scrambled|149 10 11 1.6|serving=120;egg=60|Rührei;Rühreier|protein
f_poached|01131|e|Egg, poached|143 12.5 9.5 0.7|egg=50;large egg=60||protein
f_raw-egg|01123|e|Egg, raw|143 12.6 9.5 0.7|egg=50||protein
f_egg-white|01124|e|Egg white|52 10.9 0.2 0.7|egg white=33||protein
f_egg-yolk|01125|e|Egg yolk|322 15.9 26.5 3.6|yolk=17||protein
f_omelette|01130|e|Omelette, plain|154 10.6 11.7 0.6|omelette=120;egg=60|egg omelette|protein
f_egg-white-omelette||e~|Egg white omelette|82 11.3 3.4 0.8|omelette=125||protein
f_cheese-omelette||e~|Cheese omelette|204 13 16 1.1|omelette=150;egg=75||protein
f_ham-cheese-omelette||e~|Ham and cheese omelette|191 13.4 14.2 1.5|omelette=175;egg=88|bacon omelette;ham omelette|protein
f_vegetable-omelette||e~|Vegetable omelette|105 7.4 7.3 2.1|omelette=195;egg=98|mushroom omelette;spinach omelette;frittata;egg muffin;egg bites|protein
f_spanish-omelette||e~|Spanish omelette|169 6.5 10.7 11.8|slice=120;serving=230|potato omelette;tortilla española;Bauernfrühstück;Spanish tortilla|protein
f_egg-mayo||e~|Egg mayonnaise|260 10.3 23.5 1|serving=100;tablespoon=30|devilled eggs;Eiersalat|protein
f_eggs-benedict||e~|Eggs Benedict|228 10.8 15.1 12|serving=245|eggs royale;eggs Florentine;eggs Benny|protein
f_shakshuka||e~|Shakshuka|88 4.5 6.1 4.1|serving=330|menemen;baked eggs;huevos rancheros|protein
f_scotch-egg||e~|Scotch egg|287 14.8 20.3 10.5|egg=114;mini egg=20||protein
f_chicken|05064|c|Chicken breast, cooked|165 31 3.6 0|breast=140;serving=125;small serving=80;large serving=200;slice=40|chicken;grilled chicken;chicken fillet;baked chicken;chicken pieces;Hähnchen;Hähnchenbrust;chicken breast fillet|protein
f_chicken-raw|05062|e|Chicken breast, raw|120 22.5 2.6 0|breast=180||protein
f_roast-chicken|05009|c|Roast chicken, with skin|239 27.3 13.6 0|serving=125;small serving=80;large serving=200;slice=40;half chicken=300;quarter chicken=150;whole chicken=600|rotisserie chicken;half chicken;Brathähnchen;Hendl;whole chicken;half a chicken;quarter chicken;halbes Hähnchen|protein
f_chicken-thigh|05094|e|Chicken thigh|232 23.3 14.7 0|thigh=100||protein
f_chicken-thigh-raw|05096|e|Chicken thigh, raw|121 19.7 4.1 0|thigh=120||protein
f_chicken-drumstick|05069|e|Chicken drumstick|191 23.4 10.2 0|drumstick=70;leg=170|chicken leg;drumstick|protein
f_wings|05103|e|Chicken wings|254 23.8 16.9 0|serving=180;wing=30|buffalo wings;hot wings;wings|protein
f_barbecue-chicken||e~|Barbecue chicken|228 22.9 11.4 6.8|serving=180|hunter's chicken|protein
f_teriyaki-chicken||e~|Teriyaki chicken|150 26 2.9 3.1|serving=175|chicken teriyaki|protein
f_chicken-mayo||e~|Chicken mayonnaise|284 24.1 20 0.1|serving=100;tablespoon=30|coronation chicken|protein
f_peri-peri-chicken|05009|e~|Peri-peri chicken|239 27.3 13.6 0|serving=170;half chicken=300|jerk chicken;Cajun chicken;piri piri chicken;Nando's;Nando's half chicken;Nando's chicken|protein
f_fried-chicken|21471|e|Fried chicken|274 19.2 18.1 8.7|piece=110|KFC;southern fried chicken;crispy chicken|protein
f_nuggets|21229|c|Chicken nuggets|307 15.9 20.4 14.9|serving=96;nugget=16|McNuggets;chicken dippers;popcorn chicken;nuggets;chicken McNuggets;chicken bites|protein
f_chicken-strips|21401|e|Chicken strips|271 19.2 14 17.3|serving=120;piece=35|chicken tenders;chicken goujons;chicken fingers;goujons;chicken selects|protein
f_breaded-chicken|22978|e|Chicken, breaded|240 14.6 13.6 14.9|piece=130|chicken schnitzel;chicken escalope;chicken cutlet;Hähnchenschnitzel;breaded chicken fillet;battered chicken|protein
f_chicken-kiev||e~|Chicken Kiev|291 13.1 20.8 13.3|piece=140|chicken Kyiv;Kiev;garlic Kiev|protein
f_chicken-sliced|07961|e|Chicken, sliced|98 17.4 1.9 2.9|slice=15;serving=50;bag=100|deli chicken;chicken slices|protein
f_chicken-liver|05661|e|Chicken liver|172 25.8 6.4 1.1|serving=125;small serving=80;large serving=200;slice=40||protein
f_turkey|05168|e|Turkey, roast|159 29.1 3.8 0|serving=125;small serving=80;large serving=200;slice=40|turkey breast;turkey steak;Pute;Putenbrust|protein
f_turkey-raw|05219|e|Turkey, raw|114 23.7 1.5 0.1|serving=150||protein
f_sliced-turkey|07081|e|Turkey, sliced|100 16.3 2.4 2.3|slice=15;serving=50;bag=100|deli turkey|protein
f_turkey-mince|05306|e|Turkey mince, cooked|203 27.4 10.4 0|serving=125;small serving=80;large serving=200;slice=40|ground turkey;chicken mince;turkey meatballs|protein
f_turkey-mince-raw|05305|e|Turkey mince, raw|148 19.7 7.7 0|serving=125||protein
f_turkey-bacon|07973|e|Turkey bacon|368 29.5 25.9 4.2|rasher=10||protein
f_duck-roast|05140|e|Duck, roast|337 19 28.4 0|serving=125;small serving=80;large serving=200;slice=40|crispy duck;duck breast;Peking duck;Ente;duck pancakes|protein
f_goose-roast|05147|e|Goose, roast|305 25.2 21.9 0|serving=125;small serving=80;large serving=200;slice=40|Gans|protein
f_steak|36013|c|Steak|195 29.8 8.5 0|steak=170;small steak=120;large steak=280|beef steak;sirloin steak;rump steak;fillet steak;striploin;striploin steak;sirloin;minute steak|protein
f_steak-raw|13929|e|Steak, raw|201 20.3 12.7 0|steak=225|raw beef|protein
f_rib-eye-steak|23227|e|Rib-eye steak|271 24.9 19 0|steak=220|T-bone steak;entrecôte;ribeye;ribeye steak|protein
f_beef|13364|c|Beef, roast|203 29.9 8.4 0|serving=125;small serving=80;large serving=200;slice=40|beef;meat;braised beef;pot roast;Rinderbraten|protein
f_brisket|13796|e~|Brisket|259 26.1 16.6 0|serving=125;small serving=80;large serving=200;slice=40|short ribs|protein
f_mince|23570|e|Beef mince, cooked|256 27.7 15.3 0|serving=125;small serving=80;large serving=200;slice=40|ground beef;mince;Hackfleisch;minced beef|protein
f_beef-mince-lean|23565|e|Beef mince, lean, cooked|230 28.5 12 0|serving=125;small serving=80;large serving=200;slice=40|lean ground beef;lean mince;5% mince;5% beef mince|protein
f_beef-mince-raw|23567|e|Beef mince, raw|215 18.6 15 0|serving=125||protein
f_beef-mince-lean-raw|23557|e|Beef mince, lean, raw|137 21.4 5 0|serving=125|raw lean mince;raw lean beef mince|protein
f_patty|23568|e|Burger patty, no bun|250 25.9 15.4 0|patty=85|beef patty;bunless burger|protein
f_meatballs|07972|e|Meatballs|286 14.4 22.2 8.1|serving=140;meatball=20|Swedish meatballs;Köttbullar|protein
f_rissole||e~|Rissole|328 18.2 23.8 8.9|piece=110|Frikadelle;Bulette;Fleischpflanzerl;faggots;Frikadellen;Buletten|protein
f_meatloaf||e~|Meatloaf|268 16.4 17.4 10.3|slice=110|Hackbraten|protein
f_roast-beef-sliced|07043|e|Roast beef, sliced|115 18.6 3.7 0.6|slice=15;serving=50;bag=100|deli beef|protein
f_corned-beef|13348|e|Corned beef|250 27.1 14.9 0|slice=30|salt beef;corn beef|protein
f_pastrami|13355|e|Pastrami|147 21.8 5.8 0.4|slice=15;serving=50;bag=100||protein
f_beef-jerky|19002|e|Beef jerky|410 33.2 25.6 11|bag=35;piece=10|biltong|protein
f_liver|13327|e|Liver|175 26.5 4.7 5.2|serving=125;small serving=80;large serving=200;slice=40|liver and onions;Leber|protein
f_lamb|17012|e|Lamb, roast|258 25.6 16.5 0|serving=125;small serving=80;large serving=200;slice=40|leg of lamb;mutton|protein
f_lamb-chop|17024|e|Lamb chop|316 25.2 23.1 0|chop=70|lamb cutlet|protein
f_lamb-shank|17008|e|Lamb shank|243 28.4 13.5 0|shank=200||protein
f_lamb-mince|17225|e|Lamb mince, cooked|283 24.8 19.7 0|serving=125;small serving=80;large serving=200;slice=40|ground lamb;doner meat;minced lamb|protein
f_veal|17089|e|Veal|231 30.1 11.4 0|serving=125;small serving=80;large serving=200;slice=40||protein
f_venison|17165|e|Venison|158 30.2 3.2 0|serving=125;small serving=80;large serving=200;slice=40|game|protein
f_rabbit|17179|e|Rabbit|206 30.4 8.4 0|serving=125;small serving=80;large serving=200;slice=40||protein
f_pork|10023|e|Pork, roast|248 27.1 14.7 0|serving=125;small serving=80;large serving=200;slice=40|pork loin;meat;Schweinebraten;char siu pork|protein
f_pork-raw|10020|e|Pork, raw|198 19.7 12.6 0|serving=150|raw pork chop|protein
f_pork-chop|10038|e|Pork chop|209 25.6 11.1 0|chop=150|pork steak;Kotelett;pork loin steak;pork loin chop|protein
f_pork-fillet|10061|e|Pork fillet|143 26.2 3.5 0|serving=125;small serving=80;large serving=200;slice=40|pork tenderloin;pork medallions|protein
f_pork-belly|10940|e~|Pork belly|361 20.9 30.9 0|serving=125;small serving=80;large serving=200;slice=40||protein
f_pork-knuckle|10071|e~|Pork knuckle|292 23.3 21.4 0|serving=300|Haxe;Schweinshaxe;Eisbein;ham hock|protein
f_spare-ribs|10940|e|Spare ribs|361 20.9 30.9 0|serving=200;rib=35|pork ribs;barbecue ribs;ribs;rack of ribs|protein
f_pulled-pork|22972|e|Pulled pork|168 13.2 4.4 18.7|serving=125;small serving=80;large serving=200;slice=40|carnitas|protein
f_pork-mince|10220|e|Pork mince, cooked|297 25.7 20.8 0|serving=125;small serving=80;large serving=200;slice=40|ground pork;minced pork|protein
f_schnitzel||e~|Schnitzel|267 20.8 13.9 13.4|piece=180|Wiener Schnitzel;pork schnitzel;escalope;breaded cutlet;chicken-fried steak;Schweineschnitzel;Putenschnitzel|protein
f_cordon-bleu||e~|Cordon bleu|272 21.2 15.6 10.9|piece=195||protein
f_gammon|10136|e|Gammon|178 22.6 9 0|steak=150;slice=45|gammon steak;roast ham;Kassler;boiled bacon;bacon joint|protein
f_ham|07029|c|Ham|163 16.6 8.6 3.8|slice=25;thin slice=12|cooked ham;sliced ham;honey roast ham;cold cuts;deli meat;Schinken|protein
f_ham-lean|07028|e|Ham, lean|100 16.9 3.4 0.6|slice=15|wafer-thin ham|protein
f_cured-ham|10141|e~|Cured ham|195 27.8 8.3 0.3|slice=15;serving=50;bag=100|Parma ham;prosciutto;Serrano ham;Black Forest ham|protein
f_bacon|10862|c|Bacon, streaky|468 33.9 35.1 1.7|serving=36;rasher=12;slice=12|bacon;crispy bacon;pancetta;lardons;Speck;streaky rashers;rasher of streaky bacon|protein
f_back-bacon||e~|Bacon, back|243 30 12.5 1.8|rasher=25;slice=25|rashers;Canadian bacon;rasher of bacon;bacon rashers;bacon medallions;rasher of back bacon|protein
f_sausage|07064|c|Sausage, pork|325 18.5 27.3 1.4|sausage=50;link=25|bangers;Cumberland sausage;breakfast sausage;sausage links;sausage patty;Wurst;Lincolnshire sausage;Richmond sausage;link sausage|protein
f_chipolata|07064|e~|Chipolata|325 18.5 27.3 1.4|sausage=22|cocktail sausage;Nürnberger;pigs in blankets|protein
f_battered-sausage||e~|Sausage, battered|360 14.5 27.8 12.9|sausage=115|sausage in batter|protein
f_sausage-beef|07956|e|Sausage, beef|332 18.2 28 0.4|sausage=50|Lorne sausage;square sausage;merguez|protein
f_sausage-chicken-turkey|07958|e|Sausage, chicken or turkey|196 23.9 10.4 0|sausage=50|chicken sausage;turkey sausage|protein
f_bratwurst|07013|e|Bratwurst|333 13.7 29.2 2.9|sausage=110|Rostbratwurst;brat;German sausage;Bratwürste|protein
f_frankfurter|07949|e|Frankfurter|278 9.8 24.3 4.9|sausage=50|wiener;Wiener Würstchen;hot dog sausage;saveloy;Würstchen|protein
f_bockwurst|07038|e|Bockwurst|307 11.1 27.7 3.2|sausage=100|Knackwurst|protein
f_weisswurst|07006|e~|Weisswurst|301 14 25.9 3|sausage=70|white sausage;Weißwürste|protein
f_smoked-sausage|07916|e|Smoked sausage|301 12.1 26.6 2|sausage=100|kielbasa;Polish sausage;Krakauer;Mettwurst;kabanos|protein
f_italian-sausage|07089|e|Italian sausage|344 19.1 27.3 4.3|sausage=80|salsiccia|protein
f_chorizo|07019|e|Chorizo|455 24.1 38.3 1.9|serving=30;slice=5|sucuk;chorizo sausage|protein
f_salami|07926|e|Salami|425 21.7 37 1.2|slice=10;serving=30||protein
f_pepperoni|07057|e|Pepperoni|504 19.3 46.3 1.2|serving=28;slice=2||protein
f_salami-stick|19407|e|Salami stick|550 21.5 49.6 5.4|stick=25|Peperami;BiFi;meat stick;Slim Jim|protein
f_bologna|07008|e|Bologna|308 15.2 24.6 5.5|slice=20|Lyoner;Fleischwurst;Aufschnitt;polony|protein
f_mortadella|07050|e|Mortadella|311 16.4 25.4 3.1|slice=15;serving=50;bag=100||protein
f_leberkaese|07008|e~|Leberkäse|308 15.2 24.6 5.5|slice=120|Fleischkäse;Leberkäs|protein
f_luncheon-meat|07045|e|Luncheon meat|334 12.5 30.3 2.1|slice=30|Spam;haslet|protein
f_liver-sausage|07041|e|Liver sausage|326 14.1 28.5 2.2|serving=30|liverwurst;Leberwurst;Teewurst|protein
f_pate|07055|e|Pâté|319 14.2 28 1.5|serving=40;tablespoon=15|liver pâté|protein
f_black-pudding|07005|e|Black pudding|379 14.6 34.5 1.3|slice=35|blood sausage;Blutwurst;white pudding;black and white pudding|protein
f_haggis||e~|Haggis|301 17.2 19 14.4|serving=150||protein
f_cod|15016|c|Fish, white (cod)|105 22.8 0.9 0|fillet=140;small fillet=100;large fillet=200|cod;fish fillet;white fish;grilled fish;baked fish;Fisch;Kabeljau;cod loin|protein
f_cod-raw|15015|e|Cod, raw|82 17.8 0.7 0|fillet=140;small fillet=100;large fillet=200|raw fish|protein
f_salmon|15237|c|Salmon|206 22.1 12.4 0|fillet=125;small fillet=100;large fillet=200|salmon fillet;grilled salmon;baked salmon;poached salmon;fish;Lachs|protein
f_salmon-raw|15236|e|Salmon, raw|208 20.4 13.4 0|fillet=140;small fillet=100;large fillet=200||protein
f_smoked-salmon|15077|e|Smoked salmon|117 18.3 4.3 0|serving=60;slice=25|lox;gravlax;Räucherlachs|protein
f_salmon-canned|15260|e|Salmon, canned|138 23.1 5 0|serving=100;can=170||protein
f_tuna|15121|c|Tuna, canned in water|86 19.4 1 0|can=110;tablespoon=25|tuna;tuna in brine;tuna fish;Thunfisch;tuna chunks;tuna in spring water|protein
f_tuna-canned-oil|15119|e|Tuna, canned in oil|198 29.1 8.2 0|can=110;tablespoon=25|tuna in oil;tuna in olive oil|protein
f_tuna-steak|15221|e|Tuna steak|130 29.2 0.6 0|steak=140|ahi tuna|protein
f_tuna-mayo||e~|Tuna mayonnaise|205 15.7 15.7 0.1|serving=100;tablespoon=30|tuna and sweetcorn|protein
f_battered-fish|36033|e|Fish, battered or breaded|219 13.5 10.8 16.9|fillet=180;small fillet=120;large fillet=250|fried fish;battered cod;breaded fish;battered haddock;Backfisch;breaded cod;breaded haddock;fish in batter;cod in batter;fish goujons|protein
f_fish-fingers|15027|e|Fish fingers|277 11 16.2 21.7|serving=112;finger=28|fish sticks;Fischstäbchen|protein
f_fish-cake||e~|Fish cake|212 11.5 10.7 17.1|piece=90|salmon fishcake;fishcake;cod fishcake|protein
f_haddock|15034|e|Haddock|90 20 0.6 0|fillet=140;small fillet=100;large fillet=200||protein
f_haddock-smoked|15035|e|Haddock, smoked|116 25.2 1 0|fillet=140;small fillet=100;large fillet=200||protein
f_pollock|15205|e|Pollock|118 24.9 1.3 0|fillet=140;small fillet=100;large fillet=200|coley;saithe;Seelachs|protein
f_hake|15133|e|Hake|116 23.5 1.7 0|fillet=140;small fillet=100;large fillet=200|whiting|protein
f_plaice|15029|e|Plaice|86 15.2 2.4 0|fillet=140;small fillet=100;large fillet=200|sole;flounder|protein
f_sea-bass|15092|e|Sea bass|124 23.6 2.6 0|fillet=140;small fillet=100;large fillet=200|sea bream|protein
f_halibut|15037|e|Halibut|111 22.5 1.6 0|fillet=140;small fillet=100;large fillet=200||protein
f_tilapia|15262|e|Tilapia|128 26.2 2.7 0|fillet=140;small fillet=100;large fillet=200|basa;pangasius|protein
f_trout|15241|e|Trout|168 23.8 7.4 0|fillet=140;small fillet=100;large fillet=200|Forelle|protein
f_swordfish|15111|e|Swordfish|172 23.5 7.9 0|fillet=140;small fillet=100;large fillet=200||protein
f_catfish|15235|e|Catfish|144 18.4 7.2 0|fillet=140;small fillet=100;large fillet=200||protein
f_carp|15009|e|Carp|162 22.9 7.2 0|fillet=140;small fillet=100;large fillet=200||protein
f_mackerel|15047|e|Mackerel|262 23.9 17.8 0|fillet=90;can=90|smoked mackerel|protein
f_herring|15041|e|Herring, pickled|262 14.2 18 9.6|fillet=70|rollmops;Matjes;Bismarck herring|protein
f_kipper|15042|e|Kipper|217 24.6 12.4 0|fillet=90|smoked herring|protein
f_sardines-oil|15088|e|Sardines, in oil|208 24.6 11.5 0|can=90;sardine=22||protein
f_sardines-tomato-sauce|15089|e|Sardines, in tomato sauce|185 20.9 10.5 0.5|can=120|pilchards|protein
f_anchovies|15002|e|Anchovies|210 28.9 9.7 0|serving=20;fillet=4||protein
f_prawns|15271|c|Prawns|99 24 0.3 0.2|serving=100;prawn=8|king prawns;garlic prawns;seafood;Garnelen|protein
f_prawns-raw|15270|e|Prawns, raw|85 20.1 0.5 0|serving=100||protein
f_scampi|15150|e|Scampi|242 21.4 12.3 11.5|serving=150;piece=15|breaded prawns;fried prawns;tempura prawns|protein
f_prawn-cocktail||e~|Prawn cocktail|149 13.7 8.6 4.3|serving=145||protein
f_crab|15140|e|Crab|83 17.9 0.7 0|serving=85|crab meat;crab legs|protein
f_crab-sticks|15138|e|Crab sticks|95 7.6 0.5 15|serving=85;stick=17|surimi;seafood sticks|protein
f_crab-cake|15142|e|Crab cake|155 20.2 7.5 0.5|piece=60||protein
f_lobster|15148|e|Lobster|89 19 0.9 0|serving=140||protein
f_mussels|15165|e|Mussels|172 23.8 4.5 7.4|serving=120;mussel=7|moules;seafood|protein
f_clams|15159|e|Clams|148 25.6 2 5.1|serving=85|cockles|protein
f_oysters|15167|e|Oysters|51 5.7 1.7 2.7|serving=84;oyster=14||protein
f_scallops|90240|e|Scallops|111 20.5 0.8 5.4|serving=90;scallop=20||protein
f_calamari|15176|e|Calamari|175 17.9 7.5 7.8|serving=120|squid;calamari rings|protein
f_octopus|15230|e|Octopus|164 29.8 2.1 4.4|serving=100||protein
f_bread|18069|c|Bread, white|266 8.9 3.3 49.4|slice=36;thick slice=48;thin slice=28|sliced bread;white loaf;Brot;Weißbrot;Toastbrot;sliced pan;batch bread;50/50 bread|bread
f_brown-bread|18075|c|Bread, wholemeal|252 12.5 3.5 42.7|slice=36;thick slice=48;thin slice=28|brown bread;whole wheat bread;Vollkornbrot|bread
f_bread-seeded|28397|e|Bread, seeded|265 13.4 4.2 43.3|slice=42|multigrain bread;granary bread;spelt bread;Körnerbrot|bread
f_sourdough-bread|18029|e|Sourdough bread|272 10.8 2.4 51.9|slice=50|sourdough;sourdough toast;crusty bread;bloomer;tiger bread|bread
f_rye|18060|e|Rye bread|259 8.5 3.3 48.3|slice=45|Roggenbrot;Mischbrot;Graubrot;rye|bread
f_pumpernickel|18044|e|Pumpernickel|250 8.7 3.1 47.5|slice=45|black bread;Schwarzbrot|bread
f_soda-bread|18032|e|Soda bread|290 6.6 5 56|slice=50|wheaten bread;Irish brown bread;soda farl;brown soda bread;wheaten|bread
f_bread-gluten-free|28337|e|Bread, gluten-free|248 4.3 5.2 45.8|slice=35|gluten-free toast|bread
f_bread-butter||e~|Bread and butter|348 7.4 17.5 40.4|slice=44|buttered bread;Butterbrot|bread
f_bread-jam||e~|Bread with jam|309 5.9 9.4 50.2|slice=56|Marmeladenbrot;Brot mit Marmelade|bread
f_bread-cheese||e~|Bread with cheese|324 14.2 17.2 28|slice=80|open cheese sandwich;Käsebrot;Käsebrote|bread
f_bread-cold-cuts||e~|Bread with cold cuts|296 11.6 14.6 29.2|slice=77|Wurstbrot;Schinkenbrot;Salamibrot;Wurstbrote;Leberwurstbrot;belegtes Brot;Stulle;Brot mit Wurst|bread
f_toast|18070|c|Toast, white|290 9 4 54.5|slice=32;thick slice=43|dry toast|bread
f_toast-wholemeal|18076|e|Toast, wholemeal|306 16.3 4.1 51.2|slice=30|brown toast;whole wheat toast;granary toast;seeded toast|bread
f_buttered-toast||c~|Toast with butter|375 7.4 19.4 43.6|slice=40|buttered toast;toast and butter|bread
f_toast-wholemeal-butter||e~|Wholemeal toast with butter|393 13 20.3 40.4|slice=38|brown toast with butter;granary toast with butter;buttered wholemeal toast;buttered brown toast|bread
f_toast-jam||e~|Toast with jam|349 5.5 14.1 50.5|slice=55|toast with butter and jam|bread
f_toast-marmalade||e~|Toast with marmalade|340 5.4 14.1 49.8|slice=55|toast with butter and marmalade|bread
f_toast-peanut-butter||e~|Toast with peanut butter|393 13.4 19.8 43.8|slice=48|peanut butter toast;almond butter toast|bread
f_toast-chocolate-spread||e~|Toast with chocolate spread|380 7.7 13.3 57.3|slice=50|Nutella toast;toast with Nutella|bread
f_toast-yeast-extract||e~|Toast with yeast extract|358 8.9 17.7 41.5|slice=44|Marmite on toast|bread
f_avocado-toast||e~|Avocado toast|222 6.3 9.8 29.4|slice=115|avocado on toast;smashed avocado on sourdough|bread
f_beans-on-toast||e~|Beans on toast|173 5.5 5.7 27.4|serving=285|baked beans on toast|bread
f_cheese-on-toast||e~|Cheese on toast|350 16.2 19.3 27.6|slice=67|Welsh rarebit|bread
f_scrambled-eggs-on-toast||e~|Scrambled eggs on toast|240 8.9 14.4 18.4|serving=200|eggs on toast|bread
f_poached-egg-on-toast||e~|Poached egg on toast|246 10.2 13.9 19.8|slice=90|boiled egg and soldiers|bread
f_fried-egg-on-toast||e~|Fried egg on toast|279 10.7 17 20.7|slice=86|Strammer Max|bread
f_fried-bread||e~|Fried bread|499 7.2 34.5 40.4|slice=44|fried slice|bread
f_french-toast|18269|e|French toast|229 7.7 10.8 25|slice=65|eggy bread;Arme Ritter|bread
f_roll|18353|c|Bread roll|293 9.9 4.3 52.7|roll=57|roll;crusty roll;cob;kaiser roll;Brötchen;Semmel;Schrippe;Weckle;Semmeln|bread
f_bun|18350|e|Soft roll|279 9.8 3.9 50.1|roll=55|bap;bun;barm;burger bun;hot dog bun;dinner roll;barm cake;bread bun;blaa;morning roll;stottie;finger roll|bread
f_wholemeal-roll|18348|e|Wholemeal roll|266 8.7 4.7 51.1|roll=70|brown roll;seeded roll;Körnerbrötchen;Vollkornbrötchen|bread
f_baguette|18029|e~|Baguette|272 10.8 2.4 51.9|piece=60;half=125;slice=20;whole=250|French bread;French stick|bread
f_ciabatta|18033|e|Ciabatta|271 8.8 3.5 50.1|roll=90;slice=30|Italian bread|bread
f_focaccia|18973|e|Focaccia|249 8.8 7.9 35.8|piece=60||bread
f_bagel|18001|e|Bagel|264 10.6 1.3 52.4|bagel=90|sesame bagel;everything bagel;simit|bread
f_bagel-cinnamon-raisin|18005|e|Bagel, cinnamon and raisin|274 9.8 1.7 55.2|bagel=90||bread
f_bagel-cream-cheese||e~|Bagel with cream cheese|286 9.5 9.6 40.7|bagel=120||bread
f_pitta|18041|e|Pitta bread|275 9.1 1.2 55.7|pitta=60|pitta;flatbread;Turkish bread;Fladenbrot|bread
f_wrap|18970|e|Tortilla wrap|297 8 7.6 49.3|wrap=62;small wrap=40|flour tortilla;wrap;wholemeal wrap;tortilla|bread
f_corn-tortilla|18363|e|Corn tortilla|218 5.7 2.9 44.6|tortilla=26||bread
f_taco-shell|18360|e|Taco shell|476 6.4 21.8 63.5|shell=13|tostada|bread
f_naan|28307|e|Naan bread|291 9.6 5.7 50.4|naan=130;small naan=65|naan;garlic naan;peshwari naan;garlic naan bread;keema naan;cheese naan|bread
f_chapati|28306|e|Chapati|297 11.3 7.5 46.4|chapati=50|roti|bread
f_paratha|28286|e|Paratha|326 6.4 13.2 45.4|paratha=80||bread
f_garlic-bread|18963|e|Garlic bread|350 8.4 16.6 41.7|slice=35;half baguette=100;baguette=200|dough balls;garlic baguette;garlic knots;garlic pizza bread|bread
f_english-muffin|18258|e|English muffin|227 8.9 1.7 44.2|muffin=60|breakfast muffin|bread
f_crumpet||e~|Crumpet|166 4.5 0.4 35.1|crumpet=55|pikelet|bread
f_brioche|28348|e~|Brioche|321 10 7.4 53.6|piece=40|challah;milk roll;Hefezopf;brioche bun;brioche roll|bread
f_pretzel|43109|e|Pretzel, soft|338 8.2 3.1 69.4|pretzel=85|Brezel;Breze;Laugenstange;pretzel roll;Laugenbrezel;Brezn;Brezeln;Laugenbrötchen|bread
f_pretzel-butter||e~|Pretzel with butter|395 7.1 14.8 59|pretzel=100|Butterbrezel|bread
f_cornbread|18024|e|Cornbread|266 6.7 7.1 43.5|piece=65||bread
f_biscuit-american|21142|e|Biscuit, American|370 7.1 18.9 42.8|biscuit=55|buttermilk biscuit|bread
f_fruit-bread|18047|e|Fruit bread|274 7.9 4.4 52.3|slice=35|raisin bread;malt loaf;Soreen;barmbrack;Rosinenbrot;brack;tea brack;fruit loaf;bara brith|bread
f_crispbread|18216|e|Crispbread|366 7.9 1.3 82.2|slice=10|Ryvita;Knäckebrot;rye crackers|bread
f_crackers|18228|e|Crackers|418 9.5 8.6 74.1|serving=24;cracker=8|cream crackers;saltines|bread
f_crackers-buttery|18229|e|Crackers, buttery|510 6.6 26.4 61.3|serving=25;cracker=4|Ritz;TUC;Ritz crackers|bread
f_crackers-wholegrain|18235|e|Crackers, wholegrain|427 10.6 14.1 69.6|serving=25;cracker=5|seeded crackers;Triscuits;Wheat Thins|bread
f_water-biscuits|28327|e|Water biscuits|384 7.1 7.1 72.8|serving=20;biscuit=4|matzo|bread
f_oatcakes||e~|Oatcakes|455 11.2 20.5 57.5|oatcake=10||bread
f_rice-cakes|19816|e|Rice cakes|387 8.2 2.8 81.5|cake=9|corn cakes;Reiswaffel|bread
f_breadsticks|18080|e|Breadsticks|412 12 9.5 68.4|serving=20;stick=5|grissini|bread
f_rusk|18224|e|Rusk|407 13.5 7.2 72.3|slice=10|Zwieback;melba toast|bread
f_cheese-board||e~|Cheese and crackers|409 18.2 24.7 27.8|serving=69|cheese and biscuits;cheese board;crackers with cheddar|bread
f_croutons|18243|e|Croutons|465 10.8 18.3 63.5|handful=15||bread
f_breadcrumbs|18079|e|Breadcrumbs|395 13.4 5.3 72|tablespoon=8|panko|bread
f_porridge||c~|Porridge, made with milk|107 5.2 2.9 15.4|bowl=275;small bowl=180;large bowl=400|oatmeal;oats with milk;Haferbrei;Ready Brek;oat porridge;porridge with semi-skimmed milk;porridge with skimmed milk;porridge with whole milk;porridge with oat milk;porridge with almond milk;porridge with soya milk;porridge oats with milk;oatmeal with milk;Oat So Simple;Haferflocken mit Milch
f_porridge-water|08121|c|Porridge, made with water|71 2.5 1.5 12|bowl=250;small bowl=180;large bowl=380|oatmeal
f_porridge-fruit||e~|Porridge with fruit|98 4.2 2.3 15.8|bowl=355|
f_porridge-honey||e~|Porridge with honey|118 4.9 2.7 18.9|bowl=290|porridge with syrup;instant porridge pot;instant oatmeal;porridge pot;porridge with golden syrup;golden syrup porridge
f_oats|08120|e|Oats, dry|379 13.2 6.5 67.7|serving=45;tablespoon=10;cup=80|rolled oats;porridge oats;steel-cut oats;Haferflocken
f_overnight-oats||e~|Overnight oats|118 4.7 2.8 19.1|jar=252|bircher muesli;baked oats
f_chia-pudding||e~|Chia pudding|123 5.1 6.1 13.2|jar=208|chia seed pudding
f_acai-bowl||e~|Açaí bowl|116 2.3 2.9 21.9|bowl=290|smoothie bowl
f_cereal-milk||c~|Cereal with milk|115 4.2 1.6 21.5|bowl=190;large bowl=285|breakfast cereal;bowl of cereal;cereal
f_muesli|43218|c|Muesli|352 11.2 3.3 75.7|bowl=55;large bowl=80;tablespoon=15|Alpen;cereal|cereal
f_muesli-milk||e~|Muesli with milk|131 5.4 2.3 23.8|bowl=205||cereal
f_granola|08037|e|Granola|489 13.7 24.3 53.9|bowl=50;tablespoon=12;handful=30|crunchy muesli;oat clusters;cereal|cereal
f_cornflakes|08020|e|Cornflakes|357 7.5 0.4 84.1|bowl=40;large bowl=60;small bowl=30|corn flakes;cereal|cereal
f_frosted-flakes|08069|e|Frosted flakes|369 4 1.7 89.2|bowl=40;large bowl=60;small bowl=30|Frosties;Crunchy Nut cornflakes;sugary cereal;Crunchy Nut;Sugar Puffs|cereal
f_bran-flakes|08029|e|Bran flakes|328 9.9 2.1 80.5|bowl=40;large bowl=60;small bowl=30|Fruit 'n Fibre;raisin bran;cereal;Sultana Bran|cereal
f_bran-cereal|08001|e|Bran cereal|259 13.1 4.9 74.2|bowl=40;large bowl=60;small bowl=30|All-Bran|cereal
f_weetabix|42237|e|Wheat biscuits|371 11.4 2.9 81.5|serving=38;biscuit=19|Weetabix;cereal;Oatibix|cereal
f_wheat-biscuits-milk||e~|Wheat biscuits with milk|115 4.9 2.2 20.3|bowl=188;biscuit=94|Weetabix with milk|cereal
f_shredded-wheat|08147|e|Shredded wheat|337 11.4 2 79|bowl=45;biscuit=22|Shreddies;Mini-Wheats|cereal
f_crisped-rice-cereal|08065|e|Crisped rice cereal|381 6.8 2.1 85.1|bowl=40;large bowl=60;small bowl=30|Rice Krispies;puffed rice;rice crispies|cereal
f_chocolate-cereal|08014|e|Chocolate cereal|389 4.6 2.7 87.9|bowl=40;large bowl=60;small bowl=30|Coco Pops;Krave;Weetos|cereal
f_cereal-hoops|08087|e|Cereal hoops|370 8.3 4.1 81.4|bowl=40;large bowl=60;small bowl=30|Cheerios;Honey Nut Cheerios;Froot Loops|cereal
f_rice-wheat-flakes|08067|e|Rice and wheat flakes|377 17.8 1.8 73.4|bowl=40;large bowl=60;small bowl=30|Special K|cereal
f_semolina-pudding||e~|Semolina pudding|111 4.2 3.1 16.5|bowl=250|cream of wheat;Grießbrei;semolina;tapioca
f_grits|08091|e|Grits|71 1.7 0.5 14.8|serving=240|polenta
f_pancakes|18293|c|Pancakes|227 6.4 9.7 28.3|serving=150;pancake=50|American pancakes;Scotch pancakes;hotcakes;protein pancakes;blini
f_pancakes-syrup||e~|Pancakes with syrup|253 4.9 10.6 35|serving=198;pancake=66|pancakes with maple syrup
f_pancakes-blueberry|18294|e|Pancakes, blueberry|222 6.1 9.2 29|serving=150;pancake=50|banana pancakes
f_crepe||e~|Crêpe|220 8.2 9.1 25.8|crêpe=75|thin pancake;Pfannkuchen;Eierkuchen;Kaiserschmarrn
f_waffle|18367|e|Waffle|291 7.9 14.1 32.9|waffle=75|Belgian waffle;Waffel
f_toaster-pastry|18938|e|Toaster pastry|385 4 9 71.8|pastry=50|Pop-Tart
f_full-english-breakfast||c~|Full English breakfast|186 11.1 11.3 10.9|plate=456;small plate=300|fry-up;cooked breakfast;full Irish breakfast;full Scottish breakfast;all-day breakfast;Ulster fry;full English;full Irish;full Scottish;English breakfast;Irish breakfast;full breakfast;fried breakfast;big breakfast;mixed grill
f_vegetarian-breakfast||e~|Vegetarian breakfast|162 9.2 8.9 13.7|plate=406|vegetarian fry-up
f_bacon-eggs||e~|Bacon and eggs|212 19.4 14 1.2|serving=142|
f_breakfast-muffin-egg|21357|e|Breakfast muffin with egg|228 13.6 9.7 21.7|muffin=130|Egg McMuffin;bacon and egg McMuffin;McMuffin;bacon and egg muffin;bacon muffin
f_breakfast-muffin-sausage|21359|e|Breakfast muffin with sausage|274 12.6 17.8 17.3|muffin=165|sausage and egg McMuffin;sausage McMuffin;sausage and egg muffin;sausage muffin
f_breakfast-burrito|21519|e|Breakfast burrito|277 11.1 15.6 23|burrito=180|breakfast wrap;egg wrap;breakfast taco
f_breakfast-biscuit-sandwich|21005|e|Breakfast biscuit sandwich|312 11.1 20.8 21.1|sandwich=160|sausage biscuit
f_biscuits-gravy||e~|Biscuits and gravy|263 7.1 16.3 22.1|serving=265|
f_rice|20045|c|Rice, white, cooked|130 2.7 0.3 28.2|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|boiled rice;steamed rice;basmati rice;jasmine rice;sticky rice;Reis;basmati;long grain rice
f_rice-brown|20037|e|Rice, brown, cooked|123 2.7 1 25.6|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|wholegrain rice
f_rice-pilau||e~|Rice, pilau|154 2.6 3.5 27.3|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|pilaf;savoury rice;coconut rice;yellow rice;pilau;mushroom rice;keema rice
f_rice-mexican|36417|e|Rice, Mexican|185 3.3 5.3 31.2|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|Spanish rice;jollof rice;jollof
f_wild-rice|20089|e|Wild rice|101 4 0.3 21.3|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|
f_rice-dry|20044|e|Rice, dry|365 7.1 0.7 80|serving=75|uncooked rice
f_pasta|20121|c|Pasta, cooked|158 5.8 0.9 30.9|serving=220;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|spaghetti;penne;fusilli;macaroni;tagliatelle;linguine;rigatoni;orzo;Nudeln
f_pasta-wholemeal|20125|e|Pasta, wholemeal, cooked|149 6 1.7 30.1|serving=220;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|whole wheat spaghetti;brown pasta
f_pasta-dry|20120|e|Pasta, dry|371 13 1.5 74.7|serving=90|uncooked pasta
f_noodles|20110|c|Noodles, cooked|138 4.5 2.1 25.2|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|egg noodles;udon
f_rice-noodles|20134|e|Rice noodles, cooked|108 1.8 0.2 24|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|vermicelli;glass noodles
f_soba-noodles|20115|e|Soba noodles|99 5.1 0.1 21.4|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|buckwheat noodles
f_instant-noodles||e~|Instant noodles|115 2.7 4.6 15.8|pot=325|Pot Noodle;instant ramen;cup noodles;Super Noodles;chicken and mushroom Pot Noodle;Koka noodles
f_spaetzle|20097|e~|Spätzle|130 5.3 1.7 23.5|serving=200|
f_gnocchi||e~|Gnocchi|158 4.4 0.8 33.1|serving=200|Schupfnudeln
f_couscous|20029|e|Couscous|112 3.8 0.2 23.2|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|
f_quinoa|20137|e|Quinoa|120 4.4 1.9 21.3|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|
f_bulgur-wheat|20013|e|Bulgur wheat|83 3.1 0.2 18.6|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|
f_pearl-barley|20006|e|Pearl barley|123 2.3 0.4 28.2|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|farro
f_buckwheat|20010|e|Buckwheat|92 3.4 0.6 19.9|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|kasha
f_millet|20032|e|Millet|119 3.5 1 23.7|serving=180;small serving=120;large serving=280;bowl=220;cup=160;tablespoon=30|
f_oat-bran|20033|e|Oat bran|246 17.3 7 66.2|tablespoon=8|
f_wheat-germ|08084|e|Wheat germ|382 29.1 10.7 49.6|tablespoon=7|
f_flour|20081|e|Flour|364 10.3 1 76.3|tablespoon=10;cup=125|wheat flour
f_stuffing|18082|e|Stuffing|195 2.7 12.1 18.8|serving=60;ball=30|sage and onion stuffing;stuffing balls
f_yorkshire||e~|Yorkshire pudding|200 7 8.5 23.2|pudding=38|popover;Yorkshires;Yorkshire pud
f_dumplings-bread-suet||e~|Dumplings, bread or suet|210 7.7 7.7 27.1|dumpling=100|Semmelknödel
f_cheese-sandwich||c~|Cheese sandwich|350 13.2 20.1 29.1|sandwich=127|cheese and tomato sandwich;cheese and onion sandwich;cheese salad sandwich;cheddar sandwich;brie sandwich
f_ham-sandwich||c~|Ham sandwich|261 11.2 11.2 28.4|sandwich=132|ham salad sandwich;ham and mustard sandwich
f_ham-cheese-sandwich||c~|Ham and cheese sandwich|296 13.1 15.8 25|sandwich=152|
f_chicken-sandwich||c~|Chicken sandwich|223 14.8 8.8 20.2|sandwich=182|chicken salad sandwich;chicken mayonnaise sandwich;coronation chicken sandwich;chicken tikka sandwich
f_sandwich||c~|Sandwich, average filling|267 12.9 12.5 25.1|sandwich=150|
f_chicken-bacon-sandwich||e~|Chicken and bacon sandwich|302 17.7 15.2 22.2|sandwich=162|chicken and stuffing sandwich
f_tuna-sandwich||e~|Tuna sandwich|233 12.6 10 22.7|sandwich=157|tuna mayonnaise sandwich;tuna and sweetcorn sandwich;tuna and cucumber sandwich
f_egg-sandwich||e~|Egg sandwich|263 9.6 14.2 23.2|sandwich=157|egg mayonnaise sandwich;egg and cress sandwich;egg salad sandwich
f_cheese-pickle-sandwich||e~|Cheese and pickle sandwich|320 11.4 17.4 29.9|sandwich=147|ploughman's sandwich;cheese ploughman's sandwich
f_blt-sandwich||e~|BLT sandwich|264 10.2 14.5 22.7|sandwich=167|bacon lettuce and tomato sandwich;BLT
f_club-sandwich||e~|Club sandwich|253 14.4 11.8 21.8|sandwich=250|
f_turkey-sandwich||e~|Turkey sandwich|199 9.8 7.6 22.4|sandwich=169|turkey and cheese sandwich
f_beef-sandwich|21121|e|Beef sandwich|244 15.2 10.3 22.2|sandwich=160|roast beef sandwich;pastrami sandwich;Reuben
f_corned-beef-sandwich||e~|Corned beef sandwich|291 16 13.7 25.1|sandwich=142|
f_prawn-sandwich||e~|Prawn sandwich|260 13.6 12.4 23.3|sandwich=154|prawn mayonnaise sandwich
f_salmon-sandwich||e~|Salmon sandwich|223 13.4 9 21.9|sandwich=147|smoked salmon sandwich
f_salad-sandwich||e~|Salad sandwich|141 6.9 3.2 21.8|sandwich=172|vegetable sandwich;cucumber sandwich;hummus sandwich;vegan sandwich
f_peanut-butter-sandwich||e~|Peanut butter sandwich|353 11.2 15.2 45|sandwich=117|peanut butter and jelly sandwich;PB&J;PBJ
f_bacon-sandwich||c~|Bacon sandwich|280 17.9 11.7 25.3|sandwich=145|bacon roll;bacon bap;bacon cob;bacon barm
f_sausage-sandwich||e~|Sausage sandwich|319 13.9 20.1 20.6|sandwich=180|sausage bap;sausage cob;roll and sausage;roll and square sausage;square sausage roll
f_fried-egg-sandwich||e~|Fried egg sandwich|263 11.1 12.7 25.2|sandwich=121|egg roll;egg bap;egg and cheese sandwich;egg banjo
f_bacon-egg-roll||e~|Bacon and egg roll|262 16.4 12 21.1|roll=172|breakfast sandwich;bacon and egg sandwich;breakfast bap;sausage and egg roll;bacon and egg bap;sausage and egg sandwich;sausage and egg bap;sausage and egg barm;bacon and egg barm;bacon and egg cob
f_breakfast-roll||e~|Breakfast roll|280 15.6 14.1 22.4|roll=264|breakfast baguette;sausage bacon and egg roll;sausage bacon and egg sandwich;all-day breakfast sandwich
f_sausage-bacon-sandwich||e~|Sausage and bacon sandwich|302 16.6 17.6 19.2|sandwich=195|sausage and bacon roll;sausage and bacon bap
f_jam-sandwich||e~|Jam sandwich|311 6.1 9.8 49.3|sandwich=107|honey sandwich;marmalade sandwich
f_chocolate-spread-sandwich||e~|Chocolate spread sandwich|347 7.8 11.1 53.2|sandwich=102|Nutella sandwich
f_banana-sandwich||e~|Banana sandwich|194 4.1 6 32.1|sandwich=182|
f_crisp-sandwich||e~|Crisp sandwich|370 7.5 17.8 45.8|sandwich=107|Tayto sandwich
f_meal-deal||e~|Meal deal (sandwich, crisps, drink)|130 5.3 5 16.1|meal=542|
f_fish-finger-sandwich||e~|Fish finger sandwich|260 9.5 10.3 32.1|sandwich=199|
f_chip-butty||e~|Chip butty|271 5.4 12.7 34.3|sandwich=200|chip roll;chip barm
f_cheese-toastie||e~|Cheese toastie|381 14.7 22.3 30.4|toastie=122|grilled cheese;grilled cheese sandwich;toasted cheese sandwich;toastie;cheese and onion toastie;cheese and tomato toastie
f_ham-cheese-toastie||e~|Ham and cheese toastie|317 14.1 16.9 26.8|toastie=142|croque monsieur;toasted sandwich;Toast Hawaii;toasted special;ham toastie;toasted ham and cheese sandwich
f_tuna-melt||e~|Tuna melt|268 13.6 12.7 24.3|sandwich=190|tuna panini;tuna toastie;tuna melt panini;tuna melt toastie
f_panini-ham-cheese||e~|Panini, ham and cheese|252 13.8 9.2 27.8|panini=190|chicken panini;ham panini
f_panini-mozzarella-tomato||e~|Panini, mozzarella and tomato|240 11.1 10.1 25.6|panini=212|caprese sandwich;cheese panini
f_steak-sandwich|21160|e|Steak sandwich|183 12.3 5.3 21.5|sandwich=220|Philly cheesesteak;steak and cheese sub;Philly cheese steak
f_pulled-pork-sandwich||e~|Pulled pork sandwich|209 11.9 4.2 30.3|sandwich=190|pork roll;hog roast roll;sloppy joe;pork sandwich
f_cheese-roll||e~|Cheese roll|349 14.4 18.5 30.8|roll=100|Käsebrötchen;filled roll;belegtes Brötchen;cheese bap
f_ham-roll||e~|Ham roll|276 11.8 11.8 30.1|roll=105|Schinkenbrötchen;filled roll;ham and cheese roll;ham bap
f_salami-roll||e~|Salami roll|370 12.9 21.1 32|roll=95|salami sandwich;Salamibrötchen;Wurstsemmel;bologna sandwich
f_leberkase-roll||e~|Leberkäse roll|289 12.8 16.9 20.7|roll=177|Leberkässemmel;Fleischkäsebrötchen;Leberkäse im Brötchen
f_minced-pork-roll||e~|Minced pork roll|259 12.5 11.9 24.4|roll=127|Mettbrötchen
f_schnitzel-roll||e~|Schnitzel roll|261 16.4 10.2 24.9|roll=187|Schnitzelbrötchen
f_herring-roll||e~|Herring roll|251 11.1 10.6 26.9|roll=142|Fischbrötchen
f_bratwurst-roll||e~|Bratwurst in a roll|305 11.9 19.7 19.1|roll=177|Bratwurst im Brötchen
f_ham-cheese-baguette||e~|Ham and cheese baguette|287 13.9 11.8 31.4|baguette=205|filled baguette;cheese baguette;brie baguette;ham baguette
f_bacon-baguette||e~|Bacon baguette|283 17.3 9.9 31|baguette=205|sausage baguette;BLT baguette
f_egg-baguette||e~|Egg baguette|267 10.5 12 28.8|baguette=220|
f_chicken-baguette||e~|Chicken baguette|236 15.4 7.8 25.6|baguette=248|chicken roll;chicken fillet roll
f_banh-mi||e~|Bánh mì baguette|240 13.2 9.3 25.4|baguette=237|Vietnamese sandwich
f_tuna-baguette|21126|e|Tuna baguette|218 12.3 12 16|baguette=235|tuna sub;tuna roll
f_sub-cold-cuts|21124|e|Sub, cold cuts|213 10.5 10 20.4|sub=200;footlong=400|Subway;Italian sub;hoagie;submarine sandwich;Italian BMT;BMT;Subway footlong
f_sub-chicken|21154|e|Sub, chicken|157 10.8 3.2 21.4|sub=200;footlong=400|Subway chicken teriyaki;turkey sub;chicken teriyaki sub
f_sub-meatball|21158|e|Sub, meatball|219 9.8 8.5 26|sub=210;footlong=420|Subway meatball marinara;meatball marinara;meatball marinara sub
f_smoked-salmon-bagel||e~|Smoked salmon bagel|236 12.1 8 28.7|bagel=170|salmon and cream cheese bagel;lox bagel
f_ham-cheese-croissant||e~|Ham and cheese croissant|348 14.4 20.5 26.2|croissant=110|cheese croissant
f_chicken-wrap|21518|c|Chicken wrap|222 13.8 10.3 18.4|wrap=200|chicken Caesar wrap;chicken salad wrap;chicken tikka wrap;turkey wrap;sweet chilli chicken wrap;duck wrap;hoisin duck wrap;chicken fajita wrap
f_crispy-chicken-wrap|21517|e|Crispy chicken wrap|275 11.5 15.1 23.2|wrap=200|southern fried chicken wrap
f_tuna-wrap||e~|Tuna wrap|195 10.1 9.9 16.7|wrap=192|
f_ham-cheese-wrap||e~|Ham and cheese wrap|230 11.7 11.1 20.5|wrap=167|ham wrap;cheese wrap
f_falafel-wrap||e~|Falafel wrap|219 7.8 9.1 27.6|wrap=265|falafel pitta;falafel sandwich
f_vegetable-wrap||e~|Vegetable wrap|167 4.9 7 22.1|wrap=197|hummus wrap;halloumi wrap;vegan wrap
f_sausage-roll||c~|Sausage roll|372 11 27.2 20.7|roll=100;mini roll=25;large roll=150|Greggs sausage roll;vegan sausage roll;sausage plait
f_cornish-pasty||e~|Cornish pasty|281 8.4 15.8 26|pasty=230|pasty;meat pasty;steak pasty;corned beef pasty;meat and potato pasty;bridie;Ginsters
f_cheese-onion-pasty||e~|Cheese and onion pasty|348 7.9 23.7 25.9|pasty=140|cheese and onion bake;cheese and onion pie;vegetable pasty;cheese and onion slice;cheese and onion roll;cheese pasty;cheese pie;cheese and potato pie;butter pie;macaroni pie
f_steak-bake||e~|Steak bake|316 12.9 19.8 21.2|bake=138|steak slice
f_chicken-bake||e~|Chicken bake|328 12.2 20.8 22.5|bake=140|chicken slice;chicken and mushroom slice;chicken pasty
f_sausage-bean-melt||e~|Sausage, bean and cheese melt|353 9.3 23.4 27.5|bake=133|sausage and bean melt;sausage and bean bake
f_jambon||e~|Jambon|381 11.4 26.8 23.4|pastry=100|ham and cheese jambon;ham and cheese pastry;bacon and cheese turnover
f_steak-pie|22529|e|Steak pie|220 7.3 11.4 22.1|pie=220;slice=150|meat pie;pie;steak and kidney pie;steak and ale pie;beef pie;Scotch pie;meat and potato pie;mince and onion pie;steak and onion pie;steak and kidney pudding;steak pudding;steak and Guinness pie
f_beef-wellington||e~|Beef Wellington|270 20.1 15.9 12.1|slice=220|
f_chicken-pie|22906|e|Chicken pie|204 5.1 11.9 19.2|pie=220;slice=150|chicken and mushroom pie;chicken pot pie;chicken and leek pie
f_pork-pie||e~|Pork pie|404 14 28.5 22.1|pie=140;mini pie=50|
f_quiche||e~|Quiche|324 12.9 23.4 15.4|slice=120;whole=400|quiche Lorraine;cheese flan;Zwiebelkuchen
f_quiche-vegetable||e~|Quiche, vegetable|273 8.7 19.5 16.1|slice=125;whole=400|spinach quiche;broccoli quiche;vegetable tart
f_borek||e~|Börek|309 8.1 19.4 25.6|piece=135|spanakopita;spinach and feta pastry;burek
f_empanada|36403|e|Empanada|335 11.3 18.4 31.2|piece=90|Jamaican patty
f_cheese-straw||e~|Cheese straw|517 11.5 37.1 34.4|piece=68|cheese twist;Käsestange
f_puff|18211|e|Puff pastry|558 7.4 38.5 45.7|piece=40|
f_pastry|18336|e|Shortcrust pastry|527 6.4 34.6 47.5|piece=40|pie crust
f_hamburger|21113|c|Hamburger|235 11.9 12.6 18.4|burger=200;small burger=105|beef burger;quarter pound burger
f_cheeseburger|21090|c|Cheeseburger|270 13.5 12.9 25.5|burger=127;large burger=200|burger;cheese burger;burger with cheese
f_double-cheeseburger|21395|e|Double cheeseburger|282 16.2 16.2 18|burger=170|double burger
f_bacon-cheeseburger|21097|e|Bacon cheeseburger|282 15.8 15.9 18.9|burger=210|bacon burger;bacon double cheeseburger
f_big-mac|21237|e|Big Mac|257 11.8 15 20.1|burger=219|Big Mac burger
f_quarter-pounder-cheese|21235|e|Quarter pounder with cheese|258 14.6 14.2 20|burger=199|quarter pounder;quarterpounder
f_whopper|21252|e|Whopper|233 10.7 12.8 18.6|burger=290|Burger King Whopper
f_chicken-burger|21230|e|Chicken burger|276 10.9 13.6 27.4|burger=180|McChicken;Zinger burger;crispy chicken sandwich;chicken fillet burger;McChicken sandwich;Zinger;Chicken Royale;McCrispy;mayo chicken
f_chicken-burger-grilled|21490|e|Chicken burger, grilled|182 17.3 4.6 16.8|burger=210|turkey burger
f_fish-burger|21105|e|Fish burger|257 10.3 12.5 26.7|burger=140|Filet-O-Fish;fish sandwich;salmon burger
f_veggie-burger||e~|Veggie burger|210 10.4 8.7 22.4|burger=197|vegetarian burger;vegan burger;bean burger;plant burger;Impossible burger;Beyond burger;halloumi burger;mushroom burger;McPlant
f_burger-chips||e~|Burger and chips|263 8.7 13.4 26.9|meal=317|burger and fries;burger meal;McDonald's meal;McDonald's
f_big-mac-meal||e~|Big Mac meal|149 4.1 6.9 18.2|meal=736|quarter pounder meal;Whopper meal
f_childs-burger-meal||e~|Child's burger meal|266 8.5 13.4 27.7|meal=176|Happy Meal
f_spice-bag||e~|Spice bag|229 7.9 12.7 21.6|bag=478|spice box;salt and chilli box;munchie box
f_tapas||e~|Tapas, mixed|204 9 11 17.6|plate=330|mezze;buffet
f_hot-dog|21118|e|Hot dog|247 10.6 14.8 18.4|hot dog=100;large hot dog=160|
f_chilli-dog|21119|e|Chilli dog|260 11.9 11.8 27.5|hot dog=115|
f_corn-dog|22973|e|Corn dog|250 8.6 12 27|piece=80|
f_onion-rings|36036|e|Onion rings|356 4.9 19.3 40.7|serving=90;ring=15|
f_mozzarella-sticks|36012|e|Mozzarella sticks|325 14.8 18.3 25.1|serving=100;stick=25|cheese bites
f_pizza|21299|c|Pizza, cheese and tomato|266 11.4 9.7 33.3|half pizza=200;slice=100;whole pizza=400;large pizza=800|Margherita pizza;cheese pizza;Domino's pizza;Margherita;margarita pizza;Domino's
f_pizza-pepperoni|21302|c|Pizza, pepperoni|282 11.7 11.9 32|half pizza=200;slice=100;whole pizza=400;large pizza=800|salami pizza
f_pizza-vegetable||e~|Pizza, vegetable|225 9.7 8.1 28.5|half pizza=200;slice=100;whole pizza=400;large pizza=800|vegetarian pizza;mushroom pizza;spinach pizza;pizza funghi
f_pizza-ham-pineapple||e~|Pizza, ham and pineapple|235 10.8 8.7 28.5|half pizza=200;slice=100;whole pizza=400;large pizza=800|Hawaiian pizza;ham pizza;ham and mushroom pizza;pizza prosciutto;pizza Hawaii
f_pizza-meat-feast|21484|e|Pizza, meat feast|280 11.5 12.4 30.6|half pizza=200;slice=100;whole pizza=400;large pizza=800|sausage pizza;meat lovers pizza;meat feast
f_pizza-meat-vegetable|21304|e|Pizza, meat and vegetable|244 11 10.9 25.4|half pizza=200;slice=100;whole pizza=400;large pizza=800|supreme pizza
f_pizza-chicken||e~|Pizza, chicken|249 13.4 8.5 29.5|half pizza=200;slice=100;whole pizza=400;large pizza=800|barbecue chicken pizza
f_pizza-tuna||e~|Pizza, tuna|234 12 8.2 28.2|half pizza=200;slice=100;whole pizza=400;large pizza=800|pizza tonno
f_pizza-four-cheese||e~|Pizza, four cheese|278 13.2 11.8 29.8|half pizza=200;slice=100;whole pizza=400;large pizza=800|quattro formaggi;stuffed crust pizza
f_pizza-frozen|21505|e|Pizza, frozen|263 11.9 11.1 28.8|whole pizza=340;half pizza=170;slice=57|thin crust pizza
f_pizza-baguette||e~|Pizza baguette|225 11.2 7 29.3|piece=125|French bread pizza
f_calzone|21304|e~|Calzone|244 11 10.9 25.4|calzone=380|
f_flammkuchen||e~|Flammkuchen|289 8.7 13.2 33.3|whole=280;slice=70|tarte flambée
f_fish-chips||c~|Fish and chips|225 7.6 11.6 23.3|serving=430;small serving=290;large serving=650|cod and chips;haddock and chips;fish supper;battered fish and chips;battered cod and chips
f_sausage-chips||e~|Sausage and chips|257 7.6 16.5 20.4|serving=350|sausage supper
f_chicken-chips||e~|Chicken and chips|274 15.8 14.1 20.1|serving=310|snack box
f_pie-chips||e~|Pie and chips|225 5.1 11.8 25.2|serving=470|
f_cheesy-chips||e~|Cheesy chips|258 6.5 15.7 23.8|serving=300|loaded fries;chips and cheese;poutine;garlic cheese chips;garlic and cheese chips;taco chips;taco fries;cheesy fries
f_chips-gravy||e~|Chips with gravy|172 3.4 9 20.5|serving=370|
f_chips-curry-sauce||e~|Chips with curry sauce|184 2.7 10 21.9|serving=370|curry chips;curry cheese chips
f_currywurst||e~|Currywurst|253 9.3 19 11.9|serving=202|curry sausage
f_currywurst-chips||e~|Currywurst with chips|278 6.8 17.1 24.5|serving=350|Currywurst Pommes;Currywurst mit Pommes
f_doner-kebab||c~|Doner kebab|229 12.6 11.1 18.9|kebab=375;small kebab=260;large kebab=520|doner;kebab;lamb kebab;lamb doner;lamb doner kebab;mixed kebab
f_chicken-kebab||e~|Chicken kebab|190 12.6 6.8 18.9|kebab=375|chicken doner;chicken shish;shawarma;chicken shawarma;chicken shish kebab;chicken doner kebab
f_kebab-wrap||e~|Kebab wrap|231 12.1 13.2 15.4|wrap=345|dürüm;yufka;doner wrap;Dürüm Döner;chicken doner wrap
f_doner-meat-chips||e~|Doner meat and chips|302 12.9 19.1 18.9|box=335|kebab box;Dönerteller;kebab meat and chips
f_shish-kebab||e~|Shish kebab|166 20.4 7.9 2|skewer=169|lamb skewer;souvlaki;shashlik
f_kofta|17225|e~|Kofta|283 24.8 19.7 0|serving=140;piece=35|köfte;seekh kebab;ćevapčići;Adana kebab
f_gyros||e~|Gyros|196 14.4 7.1 17.6|wrap=305|gyro
f_lahmacun||e~|Lahmacun|208 10.4 5.1 29.3|piece=200|Turkish pizza;pide
f_stuffed-vine-leaves||e~|Stuffed vine leaves|164 2.7 7.3 21.9|serving=120;piece=30|dolma;dolmades
f_vegetable-soup|06067|c|Vegetable soup|39 1.1 0.4 7.9|bowl=300;mug=250;large bowl=450;can=400|soup;Gemüsesuppe;Suppe
f_tomato-soup|06359|c|Tomato soup|55 2.4 1.2 9.8|bowl=300;mug=250;large bowl=450;can=400|soup;cream of tomato soup;tomato and basil soup;roasted red pepper soup;Tomatensuppe
f_chicken-soup|06024|c|Chicken soup|33 2 0.7 4.7|bowl=300;mug=250;large bowl=450;can=400|soup;chicken and vegetable soup;chicken broth soup;Hühnersuppe;chicken and rice soup
f_chicken-noodle-soup|06018|e|Chicken noodle soup|41 3.1 1.2 4.5|bowl=300;mug=250;large bowl=450;can=400|noodle soup;Nudelsuppe
f_cream-of-chicken-soup|06216|e|Cream of chicken soup|77 3 4.6 6|bowl=300;mug=250;large bowl=450;can=400|
f_mushroom-soup|06243|e|Mushroom soup|65 2.4 3.6 5.8|bowl=300;mug=250;large bowl=450;can=400|cream of mushroom soup
f_lentil-soup|06037|e|Lentil soup|56 3.7 1.1 8.2|bowl=300;mug=250;large bowl=450;can=400|Linsensuppe;lentil and bacon soup;lentil stew;Linseneintopf
f_pea-soup|06050|e|Pea soup|77 4.6 1.7 11.2|bowl=300;mug=250;large bowl=450;can=400|pea and ham soup;split pea soup;Erbsensuppe;Erbseneintopf
f_bean-soup|06007|e|Bean soup|95 5.2 3.5 11.2|bowl=300;mug=250;large bowl=450;can=400|black bean soup;bean stew
f_minestrone|06039|e|Minestrone|53 2.1 1.2 8.6|bowl=300;mug=250;large bowl=450;can=400|minestrone soup
f_leek-potato-soup|06253|e~|Leek and potato soup|60 2.3 2.6 6.9|bowl=300;mug=250;large bowl=450;can=400|potato soup;Kartoffelsuppe
f_pumpkin-soup||e~|Pumpkin soup|37 0.9 1.4 6|bowl=300;mug=250;large bowl=450;can=400|butternut squash soup;sweet potato soup;Kürbissuppe
f_carrot-soup||e~|Carrot soup|35 0.7 1.8 4.5|bowl=300;mug=250;large bowl=450;can=400|carrot and coriander soup;parsnip soup
f_broccoli-soup||e~|Broccoli soup|45 2.9 2.4 3.6|bowl=300;mug=250;large bowl=450;can=400|broccoli and Stilton soup;broccoli cheddar soup;cauliflower soup
f_asparagus-soup|06201|e|Asparagus soup|65 2.6 3.3 6.6|bowl=300;mug=250;large bowl=450;can=400|
f_onion-soup||e~|Onion soup|64 2.5 4 4.5|bowl=300;mug=250;large bowl=450;can=400|French onion soup
f_beef-vegetable-soup|06749|e|Beef and vegetable soup|48 3.2 1.2 6.2|bowl=300;mug=250;large bowl=450;can=400|oxtail soup;Scotch broth;Eintopf
f_goulash-soup|06070|e~|Goulash soup|66 4 1.1 10.1|bowl=300;mug=250;large bowl=450;can=400|Gulaschsuppe;solyanka
f_borscht||e~|Borscht|37 1.2 1.1 6.2|bowl=300;mug=250;large bowl=450;can=400|beetroot soup;cabbage soup
f_chowder|27042|e|Chowder|79 2.6 3.9 8.3|bowl=300;mug=250;large bowl=450;can=400|clam chowder;fish soup;seafood chowder;corn chowder;Cullen skink
f_bisque|06256|e~|Bisque|61 2.8 3.2 5.6|bowl=300;mug=250;large bowl=450;can=400|lobster bisque;prawn soup
f_gazpacho||e~|Gazpacho|48 0.8 3.6 4|bowl=300;mug=250;large bowl=450;can=400|
f_miso-soup||e~|Miso soup|16 1.2 0.6 1.6|bowl=250|
f_hot-sour-soup|27001|e|Hot and sour soup|39 2.6 1.2 4.4|bowl=300;mug=250;large bowl=450;can=400|tom yum soup
f_wonton-soup|27002|e|Wonton soup|32 2.1 0.3 5.3|bowl=300;mug=250;large bowl=450;can=400|
f_chicken-sweetcorn-soup||e~|Chicken and sweetcorn soup|36 3.3 0.5 4.7|bowl=300;mug=250;large bowl=450;can=400|
f_instant-soup|06483|e|Instant soup|41 0.7 2 5.1|mug=250|cup-a-soup;packet soup;cuppa soup;cup of soup
f_stock|06194|e|Broth|6 0.6 0.2 0.4|mug=250;bowl=300|stock;bouillon;bone broth;chicken broth;Bovril;Brühe;beef broth;vegetable broth;Oxo
f_spaghetti-bolognese|36630|c|Spaghetti bolognese|121 5.8 3.6 16.4|serving=450;small serving=300;large serving=600|pasta bolognese;spaghetti with meat sauce;pasta with mince;pasta ragù;bolognese;bolognese with pasta;bolognese with spaghetti
f_bolognese||e~|Bolognese sauce|125 10.4 7.5 4|serving=200|meat sauce;ragù
f_pasta-tomato-sauce|36046|e|Pasta with tomato sauce|104 3.9 1.9 17.8|serving=350;small serving=250;large serving=500|tomato pasta;spaghetti Napoli;penne arrabbiata;pasta marinara;spaghetti pomodoro;Nudeln mit Tomatensoße;tomato and basil pasta;pasta and sauce;Nudeln mit Tomatensauce
f_spaghetti-carbonara||e~|Spaghetti carbonara|201 10.9 8.1 20.4|serving=350;small serving=250;large serving=500|carbonara;pasta carbonara;chicken carbonara
f_pasta-pesto||e~|Pasta with pesto|203 7.2 7 27|serving=300;large serving=450|pesto pasta
f_pasta-cream-sauce||e~|Pasta with cream sauce|192 6.8 8.4 22.1|serving=350;small serving=250;large serving=500|fettuccine Alfredo;creamy pasta;mushroom pasta
f_pasta-chicken||e~|Pasta with chicken|143 10.5 3 17.7|serving=400;small serving=250;large serving=500|chicken pasta;chicken Alfredo;chicken pasta bake;chicken pesto pasta
f_pasta-tuna||e~|Pasta with tuna|133 8.2 3.1 18|serving=400;small serving=250;large serving=500|tuna pasta;tuna pasta bake;tuna casserole;tuna bake
f_pasta-seafood||e~|Pasta with seafood|154 9.2 4.5 19|serving=385;small serving=250;large serving=500|prawn linguine;salmon pasta;seafood pasta
f_pasta-vegetables||e~|Pasta with vegetables|118 3.9 2.2 20.6|serving=390;small serving=250;large serving=500|vegetable pasta;pasta primavera
f_pasta-bake||e~|Pasta bake|167 9.1 6.4 17.9|serving=385;small serving=250;large serving=500|baked ziti;Nudelauflauf;sausage pasta
f_spaghetti-meatballs|36038|e|Spaghetti and meatballs|170 7.8 8.5 15.5|serving=450;small serving=300;large serving=600|pasta with meatballs
f_lasagne|36041|c|Lasagne|185 10.8 10.7 11.4|serving=350;small serving=250;large serving=500|beef lasagne;cannelloni
f_lasagne-vegetable|22956|e|Lasagne, vegetable|139 6.9 6 14.2|serving=350;small serving=250;large serving=500|vegetarian lasagne;spinach lasagne
f_macaroni-cheese|36017|e|Macaroni cheese|151 5.4 6.1 18.8|serving=350;small serving=250;large serving=500|mac and cheese;cheesy pasta;cheese pasta
f_ravioli|36055|e|Ravioli|154 7.1 5.7 18.5|serving=300;large serving=450;can=400|tortellini;filled pasta
f_spaghetti-canned|22914|e|Spaghetti, canned|70 2.2 0.4 14.2|half can=200;can=400|spaghetti hoops
f_cheese-spatzle||e~|Cheese spätzle|183 9.2 8.4 17.8|serving=350;small serving=250;large serving=500|Käsespätzle
f_maultaschen||e~|Maultaschen|173 10.7 6.4 17.4|serving=250;piece=60|
f_pierogi|32025|e|Pierogi|195 5.3 6.1 29.6|serving=240;piece=40|vareniki;pelmeni
f_roast-dinner-chicken||e~|Roast dinner, chicken|140 9.4 6.3 11.3|plate=490|Sunday roast;chicken dinner;turkey dinner;Christmas dinner;chicken roast dinner;roast chicken dinner;roast turkey dinner;turkey and ham dinner
f_roast-dinner-beef||e~|Roast dinner, beef|134 9.5 5.1 12.4|plate=518|Sunday roast;Sunday lunch;carvery;roast lamb dinner;roast pork dinner;roast beef dinner;Sunday dinner;carvery dinner;carvery lunch
f_ready-meal|22957|e~|Ready meal|128 7 3.9 16.3|meal=400|microwave meal;frozen dinner;TV dinner
f_cottage-pie||e~|Cottage pie|127 8.2 6 9.9|serving=380;small serving=250;large serving=500|shepherd's pie
f_fish-pie||e~|Fish pie|131 8.1 6.2 10.2|serving=350;small serving=250;large serving=500|
f_sausage-mash||e~|Sausage and mash|169 7.3 11 10|plate=420|bangers and mash
f_toad-the-hole||e~|Toad in the hole|260 12.5 17.4 12.9|serving=210|
f_sausage-casserole||e~|Sausage casserole|130 7.4 8.2 7.2|serving=350;small serving=250;large serving=500|cassoulet;coddle;Dublin coddle;sausage stew
f_pie-mash||e~|Pie and mash|150 4.4 7 17.3|plate=470|
f_mince-potatoes||e~|Mince and potatoes|119 8.7 4.5 10.9|plate=430|mince and tatties;savoury mince
f_steak-chips||e~|Steak and chips|250 17.4 11.4 19.4|plate=320|steak frites
f_ham-egg-chips||e~|Ham, egg and chips|169 10 7.9 14.7|plate=316|gammon egg and chips
f_egg-chips||e~|Egg and chips|171 6.4 8.6 17.2|plate=272|
f_corned-beef-hash|22908|e|Corned beef hash|164 8.7 10.2 9.3|serving=300|stovies
f_bubble-squeak||e~|Bubble and squeak|129 1.7 8 13.2|serving=150;small serving=80;large serving=250;tablespoon=35|
f_bacon-cabbage||e~|Bacon and cabbage|96 7.6 2.7 10.4|plate=450|bacon cabbage and potatoes
f_ploughmans-lunch||e~|Ploughman's lunch|207 8.2 10.4 21|plate=325|ploughman's
f_charcuterie||e~|Charcuterie|278 16.3 22.8 2.2|serving=110|antipasti;cold meat platter;Brotzeit
f_beef-stew|22905|c|Beef stew|99 4.4 5.5 7.9|serving=350;small serving=250;large serving=500|stew;beef casserole;beef bourguignon;hotpot;casserole;beef and Guinness stew;scouse
f_lamb-stew||e~|Lamb stew|95 6.6 3.8 8.3|serving=400;small serving=250;large serving=500|Irish stew;Lancashire hotpot;lamb tagine;lamb hotpot
f_chicken-casserole||e~|Chicken casserole|87 9 3.7 4.2|serving=350;small serving=250;large serving=500|chicken stew;coq au vin;chicken cacciatore;chicken tagine;chicken chasseur
f_vegetable-stew||e~|Vegetable stew|81 2.1 2.9 12.4|serving=350;small serving=250;large serving=500|vegetable casserole;vegetable tagine;chickpea stew
f_goulash||e~|Goulash|105 10.9 5.3 3.1|serving=350;small serving=250;large serving=500|Gulasch
f_beef-stroganoff||e~|Beef stroganoff|139 12 9 2.5|serving=300|Geschnetzeltes
f_chicken-cream-sauce||e~|Chicken in cream sauce|137 15 6.3 4.6|serving=290|chicken fricassee;creamy chicken;chicken supreme;Hühnerfrikassee
f_chilli|22904|e|Chilli con carne|107 5.8 3.5 13.1|serving=300;bowl=300;large serving=450|chilli;beef chilli;turkey chilli
f_chilli-con-carne-rice||e~|Chilli con carne with rice|116 4.6 2.2 19|serving=450;small serving=300;large serving=600|chilli and rice
f_chilli-vegetarian||e~|Chilli, vegetarian|82 3.8 2.6 11.8|serving=300|bean chilli;chilli sin carne;vegetable chilli
f_chicken-rice||e~|Chicken and rice|143 12 2.9 16.2|serving=396|chicken rice bowl;chicken with rice and vegetables;arroz con pollo
f_chicken-vegetables||e~|Chicken with vegetables|116 14.3 4.5 4.1|serving=320|chicken traybake
f_salmon-rice||e~|Salmon with rice|135 8.9 4.2 14.7|plate=385|salmon rice and vegetables
f_fish-potatoes||e~|Fish with potatoes|103 8.8 2.2 11.7|plate=430|
f_chicken-parmigiana|36059|e|Chicken parmigiana|204 16.2 10.6 10.9|serving=280|chicken parmesan;parmo
f_schnitzel-chips||e~|Schnitzel with chips|287 12.9 14.3 26.2|plate=330|Schnitzel mit Pommes;Jägerschnitzel
f_beef-roulade||e~|Beef roulade|149 18.9 6.9 1.9|serving=262|Roulade;Rinderroulade;Sauerbraten;beef olives
f_meatballs-sauce||e~|Meatballs in sauce|172 8.1 12.3 7.8|serving=270|meatballs in tomato sauce;Königsberger Klopse
f_stuffed-pepper||e~|Stuffed pepper|99 6.9 3.5 9.9|pepper=290|gefüllte Paprika
f_cabbage-roll||e~|Cabbage roll|106 8.5 4.3 8.1|roll=210|stuffed cabbage;Kohlroulade;gołąbki;sarma
f_bigos||e~|Bigos|106 7 7.1 3.5|serving=350;small serving=250;large serving=500|hunter's stew
f_moussaka||e~|Moussaka|151 7.6 11 5.6|serving=350;small serving=250;large serving=500|
f_cauliflower-cheese||e~|Cauliflower cheese|86 4.9 5.7 4.6|serving=220|vegetable bake;broccoli bake;vegetable gratin
f_aubergine-parmigiana||e~|Aubergine parmigiana|118 5 8.1 7|serving=327|
f_jacket-potato-cheese||e~|Jacket potato with cheese|155 5.2 7.3 18|potato=300|baked potato with cheese;loaded potato skins
f_jacket-potato-beans||e~|Jacket potato with beans|109 3.3 2.2 20.6|potato=410|baked potato with beans
f_jacket-potato-cheese-beans||e~|Jacket potato with cheese and beans|118 4.9 2.9 19.7|potato=435|baked potato with cheese and beans
f_jacket-potato-tuna||e~|Jacket potato with tuna|125 6.3 4.6 15.1|potato=350|baked potato with tuna;jacket potato with tuna mayonnaise;baked potato with tuna mayonnaise
f_risotto||e~|Risotto|126 3.9 4.2 17.9|serving=350;small serving=250;large serving=500|mushroom risotto;vegetable risotto;chicken risotto
f_arancini||e~|Arancini|237 6.8 13.6 22|piece=95|rice balls
f_kedgeree||e~|Kedgeree|150 9.8 4.7 16.2|serving=350;small serving=250;large serving=500|
f_paella||e~|Paella|156 8.6 5.4 17.5|serving=385;small serving=250;large serving=500|jambalaya;seafood rice
f_gumbo||e~|Gumbo|109 6.5 7.4 3.9|serving=350;small serving=250;large serving=500|
f_rice-beans|36406|e|Rice and beans|142 4 3.5 23.7|serving=250|
f_cheese-fondue||e~|Cheese fondue|290 17.6 20.1 3.6|serving=200|raclette
f_bruschetta||e~|Bruschetta|177 4.8 7.7 22.8|slice=75|
f_chicken-curry||c~|Chicken curry|125 9.9 7.9 3.9|serving=350;small serving=250;large serving=500|curry;chicken balti;chicken madras;chicken bhuna;vindaloo;chicken jalfrezi;Chinese chicken curry;chicken dhansak;chicken dopiaza;chicken rogan josh;chicken saag;chicken pathia;madras;balti;jalfrezi;bhuna;chicken vindaloo
f_chicken-curry-rice||e~|Chicken curry with rice|127 7 4.9 13.6|serving=500;small serving=350|curry and rice
f_chicken-tikka-masala||e~|Chicken tikka masala|150 12.2 9.5 3.9|serving=350;small serving=250;large serving=500|butter chicken;tikka masala;chicken tikka curry
f_chicken-korma||e~|Chicken korma|128 11.1 7.3 4.6|serving=350;small serving=250;large serving=500|korma;pasanda;chicken korma curry
f_tandoori-chicken||e~|Tandoori chicken|192 23.2 10.1 0.6|serving=185|chicken tikka
f_lamb-curry||e~|Lamb curry|150 10.2 10.5 3.9|serving=350;small serving=250;large serving=500|rogan josh;keema;goat curry;lamb bhuna;lamb rogan josh;lamb madras;lamb balti;lamb jalfrezi;lamb vindaloo;lamb korma
f_beef-curry||e~|Beef curry|129 11.8 7.4 3.9|serving=350;small serving=250;large serving=500|beef madras;rendang;massaman curry
f_prawn-curry||e~|Prawn curry|106 9.2 6.6 3.9|serving=350;small serving=250;large serving=500|fish curry;prawn bhuna;prawn balti;prawn madras;prawn korma;king prawn curry
f_vegetable-curry||e~|Vegetable curry|84 1.8 4.7 9.8|serving=350;small serving=250;large serving=500|curry;aloo gobi;sweet potato curry;tofu curry;vegetable korma;vegetable balti;vegetable jalfrezi
f_chickpea-curry||e~|Chickpea curry|114 4.1 4.9 14.4|serving=300|chana masala
f_dal||e~|Dal|100 5.3 3.6 12.5|serving=300;small serving=150|lentil curry;tarka dal;lentil dal
f_paneer-curry||e~|Paneer curry|166 7.2 13.8 4.1|serving=300|saag paneer;palak paneer;paneer tikka
f_bombay-potatoes||e~|Bombay potatoes|110 1.5 4.9 15.9|serving=150;small serving=80;large serving=250;tablespoon=35|saag aloo;Bombay aloo
f_biryani||e~|Biryani|160 7.5 6.3 17.5|serving=450;small serving=300;large serving=600|chicken biryani;lamb biryani;vegetable biryani;plov
f_samosa||e~|Samosa|253 4 13.2 29.8|samosa=70|vegetable samosa;lamb samosa;meat samosa;chicken samosa
f_onion-bhaji||e~|Onion bhaji|290 7.6 18.1 24.8|piece=50|pakora;bhaji;vegetable pakora;chicken pakora
f_poppadom||e~|Poppadom|489 19.7 25.6 46.1|poppadom=13|
f_dosa||e~|Dosa|222 5.5 6.4 35.1|dosa=100|idli
f_fried-rice|36602|e|Egg fried rice|174 4.1 3 32.8|serving=250;large serving=400|fried rice;vegetable fried rice
f_chicken-fried-rice||e~|Chicken fried rice|172 9.4 3.1 26.2|serving=350;small serving=250;large serving=500|special fried rice;pork fried rice;prawn fried rice;nasi goreng;Singapore fried rice;beef fried rice
f_chicken-chow-mein||e~|Chicken chow mein|147 9.4 5.3 15.4|serving=400;small serving=250;large serving=500|chow mein;chicken noodles;Singapore noodles;beef noodles;beef chow mein;prawn chow mein;special chow mein
f_fried-noodles-vegetables|36625|e|Fried noodles with vegetables|121 4.8 2.4 20.2|serving=350;small serving=250;large serving=500|vegetable chow mein;lo mein;stir-fried noodles;yakisoba;gebratene Nudeln
f_chicken-stir-fry|36626|e|Chicken stir fry|95 8.2 4.6 5.4|serving=350;small serving=250;large serving=500|stir fry;stir fry chicken and vegetables;chicken in black bean sauce;chicken chop suey;Chinese chicken
f_beef-stir-fry|36603|e|Beef stir fry|105 7.1 5.3 7.3|serving=350;small serving=250;large serving=500|stir fry beef and vegetables;beef in black bean sauce;pork stir fry;bulgogi
f_prawn-stir-fry|36620|e|Prawn stir fry|78 5.9 4.1 4.5|serving=350;small serving=250;large serving=500|stir fry prawns and vegetables
f_tofu-stir-fry||e~|Tofu stir fry|101 7.7 6.2 5.8|serving=350;small serving=250;large serving=500|stir fry tofu and vegetables
f_sweet-sour-chicken|36621|e|Sweet and sour chicken|250 10.1 12.7 23.9|serving=300;ball=30|chicken balls;Chinese takeaway
f_sweet-sour-pork|36622|e|Sweet and sour pork|270 8.9 15.7 23.3|serving=300|
f_kung-pao-chicken|36619|e|Kung pao chicken|129 9.8 7 6.9|serving=350;small serving=250;large serving=500|cashew chicken;Szechuan chicken;chicken and cashew nuts
f_orange-chicken|36629|e|Orange chicken|262 14.5 12.7 22.5|serving=250|lemon chicken
f_sesame-chicken|36633|e|Sesame chicken|293 14.3 14.3 26.9|serving=250|General Tso's chicken;salt and pepper chicken;crispy chilli beef;salt and chilli chicken
f_teriyaki-chicken-rice|22958|e|Teriyaki chicken with rice|126 5.7 1.6 22.5|serving=350;small serving=250;large serving=500|teriyaki bowl;bibimbap
f_chicken-katsu-curry||e~|Chicken katsu curry|149 5.6 5.3 19.4|serving=480|katsu curry;katsu chicken curry;chicken katsu
f_thai-curry||e~|Thai curry|142 9.9 10.7 2.5|serving=350;small serving=250;large serving=500|Thai green curry;Thai red curry;coconut curry;Thai chicken curry;green curry;red curry;Thai green chicken curry;Thai red chicken curry;chicken green curry;chicken red curry
f_pad-thai||e~|Pad thai|162 6.4 7.3 18|serving=390;small serving=250;large serving=500|Thai noodles;pad see ew
f_ramen||e~|Ramen|82 4.8 3.6 7.6|bowl=586|ramen noodle soup;laksa;ramen noodles
f_pho||e~|Pho|55 4 1 7.2|bowl=650|Vietnamese noodle soup
f_spring-roll|36601|e|Spring roll|250 8.3 11.9 27.3|roll=65;mini roll=20|egg roll;Frühlingsrolle;vegetable spring roll;duck spring roll
f_summer-roll||e~|Summer roll|78 6.3 0.2 12.6|roll=83|rice paper roll
f_dumplings-asian||e~|Dumplings, Asian|218 11 9.9 20.4|serving=120;piece=24|gyoza;dim sum;potstickers;wontons;momo;pork dumplings;chicken dumplings
f_bao-bun||e~|Bao bun|233 11.2 4.1 37.2|bun=85|steamed bun;pork bun
f_chicken-satay||e~|Chicken satay|189 24.6 6.8 5.7|serving=135;skewer=35|chicken skewers;yakitori
f_prawn-crackers|25070|e|Prawn crackers|426 7.1 17.9 59.1|handful=20;bag=70|
f_prawn-toast||e~|Prawn toast|379 14.9 25 24.7|piece=30|sesame toast
f_sushi||c~|Sushi|142 5.3 3.4 21.9|box=200;piece=28|maki;nigiri;California roll;sushi roll;salmon sushi;tuna sushi;nori roll;sushi nori roll
f_sashimi|15236|e|Sashimi|208 20.4 13.4 0|serving=100;piece=15|
f_poke-bowl||e~|Poke bowl|135 7.3 5.1 15.1|bowl=400|
f_burrito-beef|21064|e|Burrito, beef|180 7 6.8 23.4|burrito=300;small burrito=200|
f_burrito-chicken||e~|Burrito, chicken|185 12.3 4.7 22.7|burrito=377|
f_burrito-bean|21061|e|Burrito, bean|205 7.4 6.1 31.2|burrito=250|vegetable burrito;bean and cheese burrito
f_burrito-bowl||e~|Burrito bowl|140 11.3 3.7 15|bowl=457|Chipotle bowl;taco salad;chicken burrito bowl
f_taco-beef|21082|e|Taco, beef|226 8.9 12.7 19.9|taco=80|
f_taco-chicken|21487|e|Taco, chicken|189 13.3 6.4 19.7|taco=100|soft taco
f_taco-fish||e~|Taco, fish|200 8 8.6 23.1|taco=106|prawn taco
f_fajita||e~|Fajita|194 14.1 7.6 17.1|fajita=150|chicken fajita;steak fajita
f_quesadilla-cheese|36052|e|Quesadilla, cheese|368 15.9 23.1 24.1|quesadilla=150|
f_quesadilla-chicken|21488|e|Quesadilla, chicken|294 15.1 15.3 24|quesadilla=180|
f_enchilada||e~|Enchilada|186 14.7 7.5 14.4|enchilada=177|chicken enchilada
f_nachos-cheese|21078|e|Nachos with cheese|343 4.3 21.5 34.9|serving=150|loaded nachos;chilli nachos;nachos
f_tamale|36412|e|Tamale|174 7.4 9 15.8|tamale=140|
f_arepa|36415|e|Arepa|219 5.5 5.4 37.1|arepa=100|
f_pupusa|36409|e|Pupusa|256 11.7 13.3 22.4|pupusa=120|
f_ceviche||e~|Ceviche|60 11.2 0.5 2.5|serving=180|
f_croissant|18239|c|Croissant|406 8.2 21 45.8|croissant=60;mini croissant=28;large croissant=80|butter croissant;Hörnchen
f_pain-au-chocolat||e~|Pain au chocolat|419 7.5 22.5 48.9|pastry=70|chocolate croissant;chocolate twist;Schokocroissant
f_almond-croissant||e~|Almond croissant|430 9.1 24.5 45|croissant=90|Nusshörnchen
f_danish-pastry|18246|e|Danish pastry|371 5.4 18.5 47.8|pastry=100|pastry;pain aux raisins;apricot Danish;Plunder;Teilchen;Danish
f_pecan-plait|18247|e|Pecan plait|430 7.1 25.2 45.7|pastry=90|maple pecan Danish;Nussschnecke;Nussecke;pecan Danish
f_cinnamon-roll|18356|e|Cinnamon roll|372 6.2 16.4 50.9|roll=90|cinnamon bun;cinnamon swirl;Zimtschnecke;Franzbrötchen
f_iced-bun|18955|e~|Iced bun|367 9.4 11.6 56.4|bun=80|Belgian bun;Chelsea bun;sweet bun;iced finger
f_hot-cross-bun|18047|e~|Hot cross bun|274 7.9 4.4 52.3|bun=70|teacake;currant bun;toasted teacake;Rosinenbrötchen
f_apple-turnover|18319|e|Apple turnover|316 3 16.1 42.6|turnover=90|Apfeltasche;Eccles cake
f_apple-strudel|18354|e|Apple strudel|274 3.3 11.2 41.1|slice=120|Apfelstrudel
f_doughnut-glazed|18255|c|Doughnut, glazed|421 6.1 22.7 47.9|doughnut=60|ring doughnut;Krispy Kreme;yum yum;sugar doughnut
f_doughnut-jam|18256|e|Doughnut, jam|340 5.9 18.7 39|doughnut=75|jelly doughnut;Berliner;Krapfen;pączek
f_doughnut-custard|18254|e|Doughnut, custard|361 6.4 24.5 30|doughnut=85|cream doughnut
f_doughnut-chocolate|18249|e|Doughnut, chocolate|452 4.9 25.3 51.3|doughnut=60|
f_churros|36416|e~|Churros|462 8 26.2 48.6|serving=80;churro=25|
f_eclair|18969|e|Éclair|334 4.4 18.5 37.4|piece=65|chocolate éclair;profiteroles;cream puff;cream cake;Windbeutel;cream bun;cream slice
f_custard-tart|18317|e~|Custard tart|210 5.5 11.6 20.8|tart=80|egg custard;pastel de nata;custard slice;vanilla slice
f_scone|18016|e~|Scone|353 7 16.3 44.6|scone=70|fruit scone;cheese scone;Welsh cake;rock cake;rock bun
f_scone-jam-cream||e~|Scone with jam and cream|337 4.9 18.5 38.2|scone=120|cream tea;scone with jam and clotted cream
f_baklava||e~|Baklava|476 6.5 31.9 46.2|piece=38|
f_cake-sponge|18141|c|Cake, sponge|391 3 17.9 56.2|slice=80;small slice=50;large slice=130|Victoria sponge;birthday cake;vanilla cake;iced cake;Kuchen;dessert;Victoria sponge cake;sponge;Battenberg;angel cake
f_chocolate-cake|18096|c|Chocolate cake|389 3.5 20.1 52.8|slice=80;small slice=50;large slice=130|chocolate fudge cake;Sachertorte;red velvet cake;Schokokuchen
f_carrot-cake||e~|Carrot cake|388 5.2 21.5 45.2|slice=80;small slice=50;large slice=130|coffee and walnut cake
f_lemon-drizzle-cake||e~|Lemon drizzle cake|340 4.3 11.9 55.9|slice=80;small slice=50;large slice=130|lemon cake;lemon drizzle
f_madeira-cake|18120|e|Madeira cake|353 5 14 53.6|slice=55|pound cake;marble cake;loaf cake;Marmorkuchen
f_fruit-cake|18110|e|Fruit cake|324 2.9 9.1 61.6|slice=70|Christmas cake;Stollen;Christmas pudding;panettone
f_banana-bread|18019|e|Banana bread|326 4.3 10.5 54.6|slice=65|banana cake;banana loaf;courgette bread;pumpkin bread
f_ginger-cake|18116|e|Ginger cake|356 3.9 16.4 49.2|slice=55|parkin;Lebkuchen;gingerbread
f_crumb-cake|18104|e|Crumb cake|418 6.8 23.3 46.7|slice=80;small slice=50;large slice=130|Streuselkuchen;coffee cake;Bienenstich
f_apple-cake|18106|e~|Apple cake|311 5.2 10.2 51.5|slice=110|plum cake;Apfelkuchen;Obstkuchen
f_black-forest-gateau|18095|e~|Black Forest gateau|264 2.4 12.5 38|slice=120|gateau;Torte;Schwarzwälder Kirschtorte
f_cheesecake|18147|e|Cheesecake|321 5.5 22.5 25.5|slice=110|Käsekuchen;strawberry cheesecake
f_swiss-roll|18128|e~|Swiss roll|374 3.5 11.5 64|slice=35|mini roll;cake bar;Twinkie;French fancy;angel slice
f_cupcake|18140|e~|Cupcake|379 3.2 17.8 55.4|cupcake=60|fairy cake;red velvet cupcake
f_muffin-blueberry|18274|c|Muffin, blueberry|375 4.5 16.1 53|muffin=110;mini muffin=28|muffin;banana muffin
f_muffin-chocolate||e~|Muffin, chocolate|391 5.1 17.8 55.3|muffin=110;mini muffin=28|chocolate chip muffin;double chocolate muffin
f_muffin-bran|18283|e|Muffin, bran|270 7 7.4 48.3|muffin=110|
f_brownie|18151|e|Brownie|405 4.8 16.3 63.9|brownie=60|chocolate brownie;blondie
f_flapjack||e~|Flapjack|479 6.6 23.4 63.1|piece=70|oat slice
f_millionaires-shortbread||e~|Millionaire's shortbread|470 5.6 20.3 67.7|piece=60|caramel slice;rocky road;tiffin;caramel shortbread;caramel square
f_bakewell-tart||e~|Bakewell tart|447 5.2 22.3 58.1|tart=46|jam tart;frangipane;treacle tart;cherry Bakewell;Bakewell;Bakewell slice
f_fruit-tart||e~|Fruit tart|200 2.7 9.6 26|slice=120|strawberry tart;Erdbeerkuchen
f_mince-pie||e~|Mince pie|418 3.8 19.6 59.4|pie=60|
f_apple-pie|18301|e|Apple pie|237 1.9 11 34|slice=125|fruit pie;apple tart;rhubarb tart;rhubarb pie
f_cherry-pie|18308|e|Cherry pie|260 2 11 39.8|slice=125|blueberry pie
f_lemon-meringue-pie|18320|e|Lemon meringue pie|268 1.5 8.7 47.2|slice=115|lemon tart;key lime pie
f_pecan-pie|18324|e|Pecan pie|407 4.5 16.7 59.6|slice=115|
f_pumpkin-pie|18326|e|Pumpkin pie|243 3.9 9.8 34.8|slice=130|
f_banoffee-pie|18304|e~|Banoffee pie|269 4.4 13.6 32.9|slice=115|banana cream pie
f_apple-crumble|19186|e|Apple crumble|161 1.8 3.4 30.8|serving=170|fruit crumble;rhubarb crumble;apple crisp;cobbler;crumble
f_sticky-toffee-pudding||e~|Sticky toffee pudding|321 4 13.2 48.5|serving=135|sponge pudding;syrup sponge;steamed pudding;jam roly-poly;spotted dick;treacle sponge;jam sponge
f_bread-butter-pudding||e~|Bread and butter pudding|205 5.7 8.5 27.3|serving=175|bread pudding
f_rice-pudding|19193|e|Rice pudding|108 3.2 2.2 18.4|pot=170;bowl=250;can=400|Milchreis;Müller Rice;rice pud
f_custard|19207|e|Custard|113 2.8 2.9 18.9|serving=120;pot=150;can=400|vanilla pudding;Vanillesoße
f_chocolate-pudding|19183|e|Chocolate pudding|142 2.1 4.6 23|pot=125|chocolate dessert;pudding;Schokopudding
f_chocolate-mousse|19182|e|Chocolate mousse|225 4.1 16 16.1|pot=70|mousse;Angel Delight
f_creme-caramel|19094|e|Crème caramel|145 4.5 4 22.8|pot=110|flan
f_creme-brulee||e~|Crème brûlée|344 4.5 29.5 16.5|pot=114|panna cotta
f_tiramisu||e~|Tiramisu|278 5.8 18.9 22.1|serving=129|
f_trifle||e~|Trifle|148 2.6 6.2 21|serving=167|
f_pavlova||e~|Pavlova|223 2.5 12.2 27.5|serving=120|Eton mess;meringue
f_jelly|19173|e|Jelly|62 1.2 0 14.2|pot=125|Jell-O;gelatin dessert;Wackelpudding
f_ice-cream-vanilla|19095|c|Ice cream, vanilla|207 3.5 11 23.6|scoop=60;small tub=100;bowl=130|gelato;Eis
f_ice-cream-chocolate|19270|e|Ice cream, chocolate|216 3.8 11 28.2|scoop=60;small tub=100;bowl=130|
f_ice-cream-strawberry|19271|e|Ice cream, strawberry|192 3.2 8.4 27.6|scoop=60;small tub=100;bowl=130|
f_ice-cream-luxury|19089|e|Ice cream, luxury|249 3.5 16.2 22.3|scoop=60;small tub=100;bowl=130|Ben & Jerry's;Häagen-Dazs;cookie dough ice cream;Viennetta;Arctic roll
f_ice-cream-cone|21028|e|Ice cream cone|163 4.2 4.9 26.4|cone=120|soft serve;Mr Whippy;99;99 ice cream;99 cone;99 Flake
f_ice-cream-cone-wrapped|01301|e|Ice cream cone, wrapped|254 3 14 28.9|cone=75|Cornetto
f_ice-cream-bar|01237|e|Ice cream bar|331 4.1 24.1 24.5|bar=80|Magnum;choc ice;Feast;Solero
f_ice-cream-sandwich|01238|e|Ice cream sandwich|237 4.3 8.6 37.1|piece=70|
f_sundae|21033|e|Sundae|180 3.6 5.5 30.2|serving=170|McFlurry;ice cream sundae
f_ice-lolly|19283|e|Ice lolly|79 0 0.2 19.2|lolly=70|popsicle;ice pop;Calippo;slushie;lolly;Twister
f_sorbet|19280|e~|Sorbet|128 0.4 0 32.6|scoop=60;small tub=100;bowl=130|sherbet
f_frozen-yoghurt|42187|e|Frozen yoghurt|127 3 3.6 21.6|scoop=60;small tub=100;bowl=130|froyo
f_biscuit-plain|28351|c|Biscuit, plain|406 7.1 10.6 70.5|biscuit=8|rich tea biscuit;Marie biscuit;malted milk biscuit;Butterkeks;Keks;rich tea;Kekse;malted milk;Garibaldi;Party Rings
f_digestive||c~|Digestive biscuit|480 7.5 21.6 66|biscuit=15|digestives
f_chocolate-biscuit||c~|Chocolate biscuit|496 7.5 24 64|biscuit=17|chocolate digestive;chocolate Hobnob;chocolate fingers;milk chocolate digestive;dark chocolate digestive;caramel digestive
f_cookie-chocolate-chip|18159|c|Cookie, chocolate chip|492 5.1 24.7 65.4|cookie=12;large cookie=65|cookie;chocolate cookie
f_oat-biscuit|18178|e|Oat biscuit|450 6.2 18.1 68.7|biscuit=15;large cookie=65|Hobnob;oatmeal cookie;oatmeal raisin cookie
f_shortbread|18192|e|Shortbread|514 5.4 26.2 63.8|piece=18|shortbread finger;shortbread biscuit
f_butter-biscuit|18155|e|Butter biscuit|467 6.1 18.8 68.9|biscuit=10|sugar cookie;Plätzchen;biscotti
f_custard-cream|18210|e|Custard cream|483 4.5 20 72.1|biscuit=13|cream biscuit;Jammie Dodger;Viennese whirl;Mikado;Kimberley
f_chocolate-sandwich-biscuit|18166|e|Chocolate sandwich biscuit|464 5.2 19.1 71|biscuit=12|Oreo;Bourbon biscuit;Prinzenrolle;Bourbon cream;chocolate Bourbon;Bourbons;Oreo cookie
f_ginger-biscuit|18172|e|Ginger biscuit|416 5.6 9.8 76.9|biscuit=10|ginger nut;gingersnap;Biscoff;Spekulatius;gingerbread man
f_peanut-butter-cookie|18185|e|Peanut butter cookie|473 8.9 23.8 58.2|cookie=15|
f_jaffa-cake||e~|Jaffa cake|318 3.2 6.7 63.2|cake=12|
f_fig-roll|18170|e|Fig roll|348 3.7 7.3 70.9|biscuit=16|Fig Newton
f_wafer-biscuit|18209|e|Wafer biscuit|502 3.8 23.2 70.6|wafer=10|stroopwafel;Manner;pink wafer
f_chocolate-wafer-bar|28311|e|Chocolate wafer bar|526 3.5 27.6 66|bar=25|Penguin;Club biscuit;caramel wafer;Hanuta;Knoppers;Blue Riband;Breakaway;Penguin biscuit;Club bar;Time Out;Rocky bar;Gold bar
f_marshmallow-teacake|18176|e|Marshmallow teacake|421 4 16.9 67.7|piece=24|Tunnock's teacake;Wagon Wheel;Schokokuss
f_graham-cracker|18173|e|Graham cracker|430 6.7 10.6 77.7|cracker=14|
f_macaroon|28309|e|Macaroon|460 3 22.6 61.2|piece=20|macaron
f_breakfast-biscuits|18178|e~|Breakfast biscuits|450 6.2 18.1 68.7|bag=45;biscuit=11|Belvita;Belvita breakfast biscuits
f_chocolate|19120|c|Chocolate, milk|535 7.7 29.7 59.4|bar=45;square=5;piece=5;row=20;large bar=100|chocolate bar;Dairy Milk;Cadbury;Galaxy;Milka;Hershey's;chocolate buttons;Schokolade;Easter egg;chocolate egg
f_chocolate-frog|19120|e~|Chocolate frog|535 7.7 29.7 59.4|bar=18|Freddo
f_chocolate-dark|19904|c|Chocolate, dark|598 7.8 42.6 45.9|serving=20;square=10;piece=10;bar=100|plain chocolate;70% dark chocolate;85% dark chocolate;Lindt dark;Bournville
f_chocolate-white|19087|e|Chocolate, white|539 5.9 32.1 59.2|bar=30;square=5;large bar=100|Milkybar
f_chocolate-chips|19080|e|Chocolate chips|480 4.2 30 63.9|tablespoon=12;handful=30|cacao nibs
f_chocolate-nuts|19132|e|Chocolate with nuts|526 9 34.4 53.4|bar=45;square=6;large bar=100|fruit and nut chocolate;hazelnut chocolate;Ritter Sport
f_chocolate-bar-flaked-bubbly|19120|e~|Chocolate bar, flaked or bubbly|535 7.7 29.7 59.4|bar=38|Twirl;Flake;Wispa;Aero;Yorkie;Ripple;Galaxy Ripple;Aero mint;Daim;Curly Wurly
f_chocolate-caramel-bar|19135|e|Chocolate caramel bar|456 4 17.2 71.2|bar=51;mini bar=18|Mars bar;Milky Way;candy bar;Double Decker;Lion bar;Schokoriegel;Mars;Boost;Picnic;Toffee Crisp;Starbar;Moro;Topic;Drifter;Galaxy Caramel;Dairy Milk Caramel
f_snickers|19155|e|Snickers|491 7.5 23.9 61.5|bar=48;mini bar=18|chocolate peanut bar
f_twix|19160|e|Twix|502 4.9 24.9 64.8|bar=50;finger=25|
f_kitkat|19109|e|KitKat|518 6.5 26 64.6|bar=42;finger=10|Kit Kat;KitKat Chunky;Kit Kat Chunky
f_chocolate-coconut-bar|19142|e|Chocolate coconut bar|486 4.6 26.6 58.6|bar=57|Bounty
f_chocolate-honeycomb-bar||e~|Chocolate honeycomb bar|479 4.6 17.9 74.8|bar=40|Crunchie
f_chocolate-bar-cream-filled||e~|Chocolate bar, cream-filled|532 6.1 28.6 62.4|bar=43;finger=21|Kinder Bueno;Kinder chocolate;Kinder egg;Duplo;Bueno
f_toblerone|19001|e|Toblerone|525 5.7 28.6 61.2|bar=35;piece=8|
f_chocolates-filled|19138|e|Chocolates, filled|510 6.2 33.8 44.9|piece=12|truffles;pralines;Ferrero Rocher;Lindor;Celebrations;Quality Street;Heroes;Lindt ball;Roses chocolates;Milk Tray;chocolate orange
f_chocolate-malt-balls||e~|Chocolate malt balls|506 9.4 24.2 62.6|bag=37;handful=20|Maltesers
f_chocolate-beans|19141|e|Chocolate beans|492 4.3 21.1 71.2|bag=45;handful=25|M&M's;Smarties;Minstrels;Mini Eggs;Revels;Munchies;Rolos
f_chocolate-peanuts|19140|e|Chocolate peanuts|515 9.6 26.1 60.5|bag=45;handful=25|peanut M&M's;chocolate-covered almonds
f_chocolate-raisins|19127|e|Chocolate raisins|390 4.1 14.8 68.4|handful=30|yoghurt raisins
f_peanut-butter-cups|19150|e|Peanut butter cups|515 10.2 30.5 55.4|bag=42;cup=21|Reese's
f_chocolate-mints|19083|e|Chocolate mints|366 2.2 9.3 80.4|piece=8;egg=40|After Eight
f_fondant-egg|19083|e~|Chocolate fondant egg|366 2.2 9.3 80.4|egg=40|Creme Egg;cream egg
f_sweets-gummy|19106|c|Sweets, gummy|396 0 0 98.9|handful=30;small bag=45;bag=150;piece=5|candy;Haribo;gummy bears;wine gums;jelly babies;fruit pastilles;pick and mix;Gummibärchen;gummies;Percy Pigs;Starmix;Tangfastics;midget gems;fruit gums;cola bottles;Jelly Tots
f_sweets-boiled|19107|e|Sweets, boiled|394 0 0.2 98|sweet=5|hard candy;lollipop;cough sweet;Werther's;Bonbon;cough drops;lozenge;humbug;Werther's Original;sherbet lemons;Murray Mints;Fisherman's Friend
f_mints|19107|e~|Mints|394 0 0.2 98|mint=2|Polo;Tic Tac;Mentos;peppermints;extra strong mints;Polo mints;mint imperials;Softmints
f_sweets-chewy|19156|e|Sweets, chewy|408 0.4 8.2 82.6|handful=30;small bag=45;bag=150;piece=5|Starburst;Maoam;fruit chews
f_skittles|19370|e|Skittles|405 0.2 4.4 90.8|bag=45;handful=25|
f_jelly-beans|19108|e|Jelly beans|375 0 0.1 93.6|handful=30;bean=1.5|
f_liquorice|19106|e~|Liquorice|396 0 0 98.9|handful=30;small bag=45;bag=150;piece=5|liquorice allsorts;Lakritz
f_toffee|19074|e|Toffee|382 4.6 8.1 77|piece=8|caramels
f_fudge|19103|e|Fudge|383 1.1 5.5 82.2|piece=17|
f_marshmallows|19116|e|Marshmallows|318 1.8 0.2 81.3|handful=30;marshmallow=7|
f_marzipan|12071|e~|Marzipan|458 9 27.7 47.8|piece=25|
f_nougat|43046|e|Nougat|398 3.3 1.7 92.4|piece=15|
f_halva|19117|e|Halva|469 12.5 21.5 60.5|piece=30|
f_turkish-delight|19106|e~|Turkish delight|396 0 0 98.9|piece=15|
f_chewing-gum-sugar-free|43060|e|Chewing gum, sugar-free|268 0 0.4 94.8|piece=2|gum;Kaugummi
f_crisps|19411|c|Crisps|532 6.4 34 53.8|bag=30;large bag=50;handful=15;sharing bag=150|potato chips;ready salted crisps;salt and vinegar crisps;Walkers;Lay's;Tayto;kettle chips;McCoy's;Tayto crisps;ready salted;Walkers salt and vinegar;Tayto salt and vinegar;Hunky Dorys;King crisps
f_crisps-flavoured|19043|e|Crisps, flavoured|531 8.1 33.9 51.5|bag=30;large bag=50;handful=15;sharing bag=150|cheese and onion crisps;prawn cocktail crisps;barbecue chips;paprika chips;sour cream and onion chips;cheese and onion Tayto;smoky bacon crisps;sweet chilli crisps;sour cream and onion crisps;beef and onion crisps;Sensations;Walkers cheese and onion;Tayto cheese and onion;Walkers prawn cocktail
f_crisps-baked|42283|e|Crisps, baked|469 5 18.2 71.4|bag=30;large bag=50;handful=15;sharing bag=150|Popchips;lentil crisps
f_crisps-stacked|19410|e|Crisps, stacked|545 4.6 35.3 55.4|serving=30;small can=40;can=185;tube=185;crisp=2|Pringles
f_potato-rings|19410|e~|Potato rings|545 4.6 35.3 55.4|bag=30;handful=15|Hula Hoops
f_vegetable-crisps|25040|e|Vegetable crisps|473 5.3 23.3 60.4|bag=30;large bag=50;handful=15;sharing bag=150|kale chips;plantain chips;veggie straws
f_tortilla-chips|19056|e|Tortilla chips|472 7.1 20.7 67.8|bag=30;large bag=50;handful=15;sharing bag=150|Doritos;corn chips;nacho chips
f_tortilla-chips-dip||e~|Tortilla chips with dip|265 4.2 12.7 36.1|serving=105|chips and salsa;chips and guacamole;chips and dip
f_cheese-puffs|19008|e|Cheese puffs|560 5.9 36 53.5|bag=20;large bag=50|Wotsits;Cheetos;Quavers;Monster Munch;Flips;Skips;Frazzles;Nik Naks;Space Raiders;Pom-Bears;Scampi Fries;Bacon Fries;Discos
f_cheese-crackers|18214|e|Cheese crackers|489 10.9 22.7 59.4|bag=25;handful=20|Mini Cheddars;Cheez-It;Goldfish crackers
f_pretzels-hard|19047|e|Pretzels, hard|384 10 2.9 80.4|handful=30;bag=50|pretzel sticks;Salzstangen;Twiglets
f_pitta-chips|25037|e|Pitta chips|457 11.8 15.2 68.3|bag=30;large bag=50;handful=15;sharing bag=150|bagel chips
f_popcorn-salted|19807|c|Popcorn, salted|500 9 28.1 57.2|bowl=30;small bag=20;large bag=90|buttered popcorn;microwave popcorn
f_popcorn-sweet|19039|e|Popcorn, sweet|431 3.8 12.8 79.1|bowl=40;large bag=120|toffee popcorn;caramel popcorn;kettle corn;sweet and salty popcorn
f_popcorn-air-popped|19034|e|Popcorn, air-popped|387 12.9 4.5 77.8|bowl=25|plain popcorn
f_pork-scratchings|19041|e|Pork scratchings|544 61.3 31.3 0|bag=40|pork rinds;crackling
f_bombay-mix|19031|e~|Bombay mix|506 17.3 25.6 51.6|handful=30|wasabi peas;roasted chickpeas
f_rice-crackers|25071|e|Rice crackers|416 10 5 82.6|handful=25|Snack a Jacks
f_cereal-bar|19015|c|Cereal bar|471 10.1 19.8 64.4|bar=30;large bar=42|granola bar;muesli bar;oat bar;snack bar;Nature Valley;Müsliriegel;Alpen bar;Special K bar;Go Ahead bar
f_cereal-bar-chocolate|19404|e|Cereal bar, chocolate|418 5.7 16.6 70.2|bar=28|chewy bar;Corny;Tracker;Rice Krispies Squares;Brunch bar;cornflake cake;Rice Krispie bun;Rice Krispie cake
f_cereal-bar-fruit-filled|43595|e|Cereal bar, fruit-filled|377 4.4 7.5 72.9|bar=37|Nutri-Grain;breakfast bar
f_nut-bar|19147|e|Nut bar|522 15.5 33.7 47.4|bar=40|Kind bar;peanut bar;sesame snaps;Eat Natural bar;Trek bar
f_fruit-nut-bar||e~|Fruit and nut bar|390 7.2 17.5 59.3|bar=35;ball=25|Nakd bar;Lärabar;date bar;energy ball;protein ball
f_protein-bar|25015|e~|Protein bar|415 25 12.5 50.5|bar=60|Grenade bar;Quest bar;Eiweißriegel;RXBAR;Fulfil bar
f_energy-bar|25016|e|Energy bar|386 21.9 10.8 50.3|bar=60|Clif bar
f_fruit-snacks|19014|e|Fruit snacks|371 0.1 3 85.8|bag=20|fruit leather;fruit roll
f_sugar|19335|c|Sugar|387 0 0 100|teaspoon=4;tablespoon=12;cube=4;sachet=4|white sugar;Zucker|topping
f_sugar-brown|19334|e|Sugar, brown|380 0.1 0 98.1|teaspoon=4;tablespoon=12|demerara|topping
f_sweetener|19918|e|Sweetener|0 0 0 100|sachet=1|stevia;Splenda;Canderel;Süßstoff|topping
f_honey|19296|e|Honey|304 0.3 0 82.4|teaspoon=7;tablespoon=21|Honig|topping
f_jam|19297|e|Jam|278 0.4 0.1 68.9|serving=15;teaspoon=7;tablespoon=20|strawberry jam;raspberry jam;jelly;preserves;Marmelade;Konfitüre|topping
f_marmalade|19303|e|Marmalade|246 0.3 0 66.3|serving=15;teaspoon=7;tablespoon=20||topping
f_lemon-curd||e~|Lemon curd|311 3 13.5 46.7|serving=15;teaspoon=7;tablespoon=20||topping
f_nutella|19125|e|Chocolate spread|541 5.4 29.7 62.2|serving=15;teaspoon=7;tablespoon=20|Nutella;hazelnut spread|topping
f_maple-syrup|19353|e|Maple syrup|260 0 0.1 67|tablespoon=20;teaspoon=7|pancake syrup|topping
f_syrup|19362|e~|Golden syrup|319 0 0 83.9|tablespoon=20;teaspoon=7|syrup;treacle|topping
f_agave-syrup|19912|e|Agave syrup|310 0.1 0.5 76.4|teaspoon=7;tablespoon=20||topping
f_chocolate-sauce|14181|e|Chocolate sauce|279 2.1 1.1 65.1|tablespoon=20|chocolate syrup|topping
f_caramel-sauce|19364|e|Caramel sauce|216 1.2 0 57|tablespoon=20|toffee sauce|topping
f_icing|19230|e|Icing|418 0 16.2 67.9|tablespoon=18|frosting;buttercream|topping
f_cocoa-powder|19165|e|Cocoa powder|228 19.6 13.7 57.9|tablespoon=6;teaspoon=2|cacao|topping
f_whey|14066|e|Protein powder|352 78.1 1.6 6.3|scoop=30;tablespoon=10|whey;whey protein;collagen powder|topping
f_ketchup|11935|c|Ketchup|101 1 0.1 27.4|tablespoon=15;teaspoon=5;sachet=10|tomato ketchup;red sauce;tomato sauce|topping
f_mayo|04025|c|Mayonnaise|680 1 74.9 0.6|tablespoon=15;teaspoon=5;sachet=10||topping
f_mayonnaise-light|04641|e|Mayonnaise, light|238 0.4 22.2 9.2|tablespoon=15;teaspoon=5;sachet=10||topping
f_salad-cream|04018|e~|Salad cream|250 0.7 21.6 14.8|tablespoon=15;teaspoon=5;sachet=10|Miracle Whip|topping
f_garlic-sauce||e~|Garlic sauce|342 2.4 35.4 3.7|tablespoon=15;teaspoon=5;sachet=10|garlic mayonnaise;aioli;garlic dip|topping
f_mustard|02046|e|Mustard|60 3.7 3.3 5.8|teaspoon=5;tablespoon=15|Dijon mustard;Senf;wholegrain mustard;süßem Senf|topping
f_brown-sauce|27048|e~|Brown sauce|95 1.3 0.2 22|tablespoon=15;teaspoon=5;sachet=10|HP sauce;steak sauce|topping
f_bbq-sauce|06150|e|Barbecue sauce|172 0.8 0.6 40.8|tablespoon=15;teaspoon=5;sachet=10||topping
f_hot-sauce|06168|e|Hot sauce|11 0.5 0.4 1.8|teaspoon=5;tablespoon=15|chilli sauce;Tabasco;peri-peri sauce|topping
f_sriracha|06631|e|Sriracha|93 1.9 0.9 19.2|teaspoon=5;tablespoon=15||topping
f_sweet-chilli-sauce|27046|e~|Sweet chilli sauce|245 0.4 0.1 60.6|tablespoon=15;teaspoon=5;sachet=10||topping
f_sweet-sour-sauce|27050|e|Sweet and sour sauce|150 0.3 0 38.2|tablespoon=15;teaspoon=5;sachet=10||topping
f_soy-sauce|16123|e|Soy sauce|53 8.1 0.6 4.9|tablespoon=15;teaspoon=5;sachet=10|soya sauce;tamari|topping
f_teriyaki-sauce|06112|e|Teriyaki sauce|89 5.9 0 15.6|tablespoon=15;teaspoon=5;sachet=10||topping
f_hoisin-sauce|06175|e|Hoisin sauce|220 3.3 3.4 44.1|tablespoon=15;teaspoon=5;sachet=10||topping
f_peanut-sauce|27059|e|Peanut sauce|257 6.3 16 22|tablespoon=15;teaspoon=5;sachet=10|satay sauce|topping
f_worcestershire-sauce|06971|e|Worcestershire sauce|78 0 0 19.5|teaspoon=5||topping
f_tartare-sauce|27049|e|Tartare sauce|211 1 16.7 13.3|tablespoon=15;teaspoon=5;sachet=10|tartar sauce;remoulade|topping
f_horseradish|02055|e|Horseradish|48 1.2 0.7 11.3|teaspoon=5|horseradish sauce|topping
f_cranberry-sauce|09081|e|Cranberry sauce|159 0.9 0.2 40.4|tablespoon=20||topping
f_mint-sauce||e~|Mint sauce|115 0.7 0.1 26.7|teaspoon=5;tablespoon=15||topping
f_chutney|11945|e~|Pickle or chutney|130 0.4 0.5 35.1|tablespoon=20;teaspoon=7|Branston pickle;mango chutney;relish;piccalilli;pickle;chutney;Branston;tomato relish;onion chutney;lime pickle|topping
f_gravy|06116|e|Gravy|53 3.8 2.4 4.8|serving=70;tablespoon=18|Bratensoße;onion gravy;beef gravy;chicken gravy;Bisto;Soße|topping
f_white-sauce|06166|e|White sauce|147 3.8 10.6 9.2|serving=70;tablespoon=18|béchamel;parsley sauce;bread sauce|topping
f_cheese-sauce|01164|e|Cheese sauce|197 10.3 14.9 5.5|serving=70;tablespoon=18|queso;cheese dip|topping
f_cream-sauce||e~|Cream sauce|145 2.2 14 3.4|serving=70;tablespoon=18|peppercorn sauce;mushroom sauce;Alfredo sauce;Rahmsoße;pepper sauce|topping
f_hollandaise||e~|Hollandaise sauce|477 4.5 51.3 1.5|serving=45;tablespoon=15|béarnaise|topping
f_curry-sauce||e~|Curry sauce|89 1.4 5.5 9.1|serving=120;tablespoon=18||topping
f_tomato-sauce|06931|e|Tomato sauce for pasta|50 1.4 1.6 7.4|serving=125;tablespoon=18|pasta sauce;marinara sauce;Tomatensoße;sauce;Tomatensauce;tomato pasta sauce|topping
f_tomato-puree|11546|e|Tomato purée|82 4.3 0.5 18.9|tablespoon=16|tomato paste|topping
f_pesto|06626|e|Pesto|418 9.8 37.6 10.1|tablespoon=16;serving=45||topping
f_tapenade||e~|Tapenade|224 1 24.3 3.5|tablespoon=15;teaspoon=5;sachet=10|olive paste|topping
f_salsa|06164|e|Salsa|29 1.5 0.2 6.6|serving=50;tablespoon=16|pico de gallo|topping
f_guacamole||e~|Guacamole|133 1.8 11.8 8|serving=50;tablespoon=16|guac|topping
f_tzatziki||e~|Tzatziki|98 6.5 6.5 3.8|serving=50;tablespoon=16|raita;yoghurt dip;cacık|topping
f_sour-cream-dip|01056|e~|Sour cream dip|198 2.4 19.4 4.6|serving=40;tablespoon=16|onion dip;dip|topping
f_baba-ganoush||e~|Baba ganoush|136 2.7 10.6 9.8|serving=50;tablespoon=16|aubergine dip|topping
f_vinaigrette|04135|e|Vinaigrette|449 0 50.1 2.5|tablespoon=15;teaspoon=5;sachet=10|salad dressing;French dressing;balsamic dressing;oil and vinegar;dressing|topping
f_italian-dressing|04114|e|Italian dressing|240 0.4 21.1 12.1|tablespoon=15;teaspoon=5;sachet=10||topping
f_ranch-dressing|04639|e|Ranch dressing|430 1.3 44.5 5.9|tablespoon=15;teaspoon=5;sachet=10|creamy dressing|topping
f_caesar-dressing|43015|e|Caesar dressing|542 2.2 57.9 3.3|tablespoon=15;teaspoon=5;sachet=10||topping
f_blue-cheese-dressing|04539|e|Blue cheese dressing|484 1.4 51.1 4.8|tablespoon=15;teaspoon=5;sachet=10|blue cheese dip|topping
f_honey-mustard-dressing|04703|e|Honey mustard dressing|464 0.9 40.8 23.3|tablespoon=15;teaspoon=5;sachet=10||topping
f_thousand-island-dressing|04017|e|Thousand Island dressing|379 1.1 35.1 14.6|tablespoon=15;teaspoon=5;sachet=10|burger sauce;Marie Rose sauce|topping
f_dressing-light|04021|e|Dressing, light|102 0.4 6.7 10|tablespoon=15;teaspoon=5;sachet=10|low-fat dressing;yoghurt dressing|topping
f_vinegar-cider|02048|e|Vinegar, cider|21 0 0 0.9|tablespoon=15;teaspoon=5|apple cider vinegar;ACV;malt vinegar;salt and vinegar|topping
f_vinegar-balsamic|02069|e|Vinegar, balsamic|88 0.5 0 17|tablespoon=15;teaspoon=5|balsamic|topping
f_marmite|43406|e|Yeast extract|185 23.9 0.9 20.4|serving=4|Marmite;Vegemite|topping
f_nutritional-yeast|18375|e~|Nutritional yeast|325 40.4 7.6 41.2|tablespoon=5|yeast flakes|topping
f_capers|02054|e|Capers|23 2.4 0.9 4.9|tablespoon=9||topping
f_salt|02047|e|Salt|0 0 0 0|pinch=1;teaspoon=6|salt and pepper;sea salt|topping
f_black-pepper|02030|e|Black pepper|251 10.4 3.3 64|pinch=1||topping
f_cinnamon|02010|e|Cinnamon|247 4 1.2 80.6|teaspoon=3||topping
f_turmeric|02043|e|Turmeric|312 9.7 3.3 67.1|teaspoon=3||topping`;
